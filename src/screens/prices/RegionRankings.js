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
import RankedRow from './RankedRow';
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
      return { figure: text.deals(entry.saleCount) };
    }
    if (name === 'biggestRise') {
      const change = [entry.earlierPriceKrw, entry.priceKrw].map(format.won);
      return {
        figure: `+${entry.risePct.toFixed(1)}%`,
        detail: joinFacts([format.m2(entry.areaType), change.join(' → ')]),
      };
    }
    return {
      figure: format.won(entry.priceKrw),
      detail: joinFacts([
        format.m2(entry.areaM2),
        format.date(entry.dealDate),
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
          const { figure, detail } = describe(entry);
          return (
            <Touchable
              key={entry.complexId}
              onPress={() => onOpen(entry.complexId, entry.areaType)}
            >
              <RankedRow
                place={index + 1}
                title={entry.complexName}
                figure={figure}
                details={[entry.regionName, detail]}
              />
            </Touchable>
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
