import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  QueryState,
  Section,
  ValueRow,
} from '../../../components';
import DealsChart from '../../../components/charts/DealsChart';
import { useApiQuery, useFormat } from '../../../hooks';
import { fetchComplexChart } from '../../../services/complexes';
import Rule from '../Rule';
import { joinFacts, useFigureText } from '../useFigureText';

const PriceChart = ({ complexId, areaType }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useApiQuery(['complexChart', complexId, areaType], call =>
    fetchComplexChart(complexId, { areaType }, call),
  );
  return (
    <QueryState compact query={query}>
      {({ dealCount, ...chart }) =>
        dealCount > 0 && (
          <Section
            icon="stats-chart"
            title={t('prices.complex.chart')}
            caption={t('prices.complex.chartLines')}
          >
            <Card>
              <DealsChart
                key={areaType}
                label={t('prices.complex.chart')}
                {...chart}
              />
              {chart.deals.length < dealCount && (
                <AppText variant="small" color="muted">
                  {t('prices.complex.chartThinned', {
                    drawn: chart.deals.length,
                    total: format.count(dealCount),
                  })}
                </AppText>
              )}
            </Card>
          </Section>
        )
      }
    </QueryState>
  );
};

const AreaTypePrices = ({ complex, unit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFigureText();
  const contracts = { deals: text.deals(unit.jeonseCount) };
  const jeonseBasis = unit.renewalsOnly
    ? t('prices.complex.renewalsOnly', contracts)
    : t('prices.complex.newContracts', contracts);
  return (
    <>
      <Card>
        <View>
          <AppText variant="strong" color="soft">
            {joinFacts([format.area(unit.areaM2), text.rooms(unit)])}
          </AppText>
          {unit.saleCount ? (
            <AppText variant="figure" color="link">
              {format.won(unit.priceKrw)}
            </AppText>
          ) : (
            <AppText variant="section">
              {t('prices.complex.noRecentSales')}
            </AppText>
          )}
          <AppText variant="small" color="muted">
            {joinFacts([
              unit.saleCount &&
                t('prices.complex.marketPrice', {
                  deals: text.deals(unit.saleCount),
                }),
              text.period(complex.period),
            ])}
          </AppText>
        </View>
        <Rule />
        <ValueRow
          label={t('prices.complex.jeonse')}
          value={format.won(unit.jeonseKrw)}
          caption={unit.jeonseCount > 0 && jeonseBasis}
        />
        <ValueRow
          label={t('finder.criteria.jeonseRatio')}
          value={text.ratio(unit.jeonseRatio)}
        />
        <ValueRow
          label={t('prices.complex.gap')}
          value={format.won(unit.gapKrw)}
        />
      </Card>
      <PriceChart complexId={complex.id} areaType={unit.areaType} />
    </>
  );
};

export default AreaTypePrices;
