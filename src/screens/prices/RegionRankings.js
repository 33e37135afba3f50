import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  EmptyState,
  Note,
  Section,
  Touchable,
} from '../../components';
import { useFormat } from '../../hooks';
import { floorText } from '../listing/listingText';
import RankedRow from './RankedRow';
import Rule from './Rule';
import { joinFacts, useFigureText } from './useFigureText';

const ICONS = {
  topPrice: 'trophy',
  biggestRise: 'trending-up',
  mostTrades: 'swap-horizontal',
  nationwideHighest: 'earth',
};

// The country's own top price is the nationwide highest.
const NATIONWIDE_RANKINGS = ['nationwideHighest', 'biggestRise', 'mostTrades'];

const Ranking = ({ name, entries, period, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFigureText();

  const describe = entry => {
    if (name === 'mostTrades') {
      return {
        figure: text.deals(entry.saleCount),
        detail:
          entry.directCount &&
          t('prices.directCount', { shown: format.count(entry.directCount) }),
      };
    }
    if (name === 'biggestRise') {
      const change = [
        [entry.earlierPriceKrw, entry.earlierSaleCount],
        [entry.priceKrw, entry.saleCount],
      ].map(([price, count]) => `${format.won(price)} (${text.deals(count)})`);
      return {
        figure: `+${entry.risePct.toFixed(1)}%`,
        size: format.m2(entry.areaType),
        detail: change.join(' → '),
      };
    }
    return {
      figure: format.won(entry.priceKrw),
      size: format.m2(entry.areaM2),
      detail: joinFacts([
        format.date(entry.dealDate),
        entry.floor && floorText(t, entry.floor),
        entry.direct && t('prices.direct'),
      ]),
    };
  };

  return (
    <Section
      icon={ICONS[name]}
      title={t(`prices.rankings.${name}`)}
      caption={
        period.against
          ? t('prices.against', {
              period: text.period(period),
              earlier: text.period(period.against),
            })
          : text.period(period)
      }
    >
      <Card>
        {entries.map((entry, index) => {
          const { figure, size, detail } = describe(entry);
          return (
            <Fragment key={entry.complexId}>
              {index > 0 && <Rule />}
              <Touchable
                onPress={() => onOpen(entry.complexId, entry.areaType)}
              >
                <RankedRow
                  place={index + 1}
                  title={entry.complexName}
                  figure={figure}
                  details={[joinFacts([entry.regionName, size]), detail]}
                />
              </Touchable>
            </Fragment>
          );
        })}
        {entries.length === 0 && (
          <AppText color="soft">
            {name === 'biggestRise' ? t('prices.noRise') : t('prices.noSales')}
          </AppText>
        )}
      </Card>
    </Section>
  );
};

const RegionRankings = ({ prices, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFigureText();
  const { region, saleCount, periods } = prices;
  const rankings = region ? Object.keys(ICONS) : NATIONWIDE_RANKINGS;
  return (
    <>
      {saleCount ? (
        <Card>
          <AppText variant="strong" color="soft">
            {t('prices.perPyeong')}
          </AppText>
          <AppText variant="figure" color="link">
            {format.won(prices.pricePerPyeongKrw)}
          </AppText>
          <AppText variant="small" color="muted">
            {joinFacts([text.period(periods.topPrice), text.deals(saleCount)])}
          </AppText>
        </Card>
      ) : (
        <EmptyState
          compact
          title={t('prices.noRegionSales')}
          message={t('prices.noRegionSalesAdvice')}
        />
      )}
      {rankings
        .filter(name => saleCount || prices[name].length)
        .map(name => (
          <Ranking
            key={name}
            name={name}
            entries={prices[name]}
            period={periods[name]}
            onOpen={onOpen}
          />
        ))}
      <Note>
        {t('prices.rankingNote', { date: format.date(prices.incompleteFrom) })}
      </Note>
    </>
  );
};

export default RegionRankings;
