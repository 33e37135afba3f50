import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEAL_KINDS } from '../../../../domain/prices';
import {
  AppText,
  Card,
  ChoiceChips,
  EmptyState,
  PagedList,
  QueryState,
  Screen,
  Section,
} from '../../../components';
import DealRow from '../../../components/charts/DealRow';
import { useApiQuery, useFormat, usePagedQuery } from '../../../hooks';
import { fetchComplex, fetchComplexDeals } from '../../../services/complexes';
import Rule from '../Rule';
import { joinFacts, useFigureText } from '../useFigureText';
import AreaTypePrices from './AreaTypePrices';
import ComplexChecks from './ComplexChecks';
import { ListingsPreview, ListingsSheet } from './ComplexListings';

// More would push the price off a small screen.
const MAX_WRAPPED_CHIPS = 12;

const mostTraded = areaTypes =>
  [...areaTypes].sort(
    (a, b) => b.saleCount - a.saleCount || b.jeonseCount - a.jeonseCount,
  )[0];

const renderDeal = ({ item }) => <DealRow deal={item} />;

const ComplexView = ({ complex, firstType }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFigureText();
  const [chosenType, setChosenType] = useState(firstType);
  const [kind, setKind] = useState('sale');
  const [showsListings, setShowsListings] = useState(false);
  const { id, areaTypes } = complex;
  const unit =
    areaTypes.find(({ areaType }) => areaType === chosenType) ??
    mostTraded(areaTypes);
  const wanted = { areaType: unit?.areaType, kind };
  const deals = usePagedQuery(
    ['complexDeals', id, wanted],
    call => fetchComplexDeals(id, wanted, call),
    { placeholderData: keepPreviousData },
  );

  const header = (
    <>
      <Card>
        <AppText variant="strong">{`${complex.regionName} ${complex.lot}`}</AppText>
        <AppText color="soft">{text.facts(complex)}</AppText>
      </Card>
      {unit && (
        <>
          <ChoiceChips
            scroll={areaTypes.length > MAX_WRAPPED_CHIPS}
            label={t('prices.complex.areaType')}
            options={areaTypes.map(({ areaType }) => ({
              value: areaType,
              label: format.m2(areaType),
            }))}
            value={unit.areaType}
            onChange={setChosenType}
          />
          <AreaTypePrices complex={complex} unit={unit} />
        </>
      )}
      <ComplexChecks complex={complex} unit={unit} />
      <ListingsPreview
        complexId={id}
        onShowAll={() => setShowsListings(true)}
      />
      <Section
        icon="receipt"
        title={t('prices.complex.deals')}
        caption={joinFacts([
          unit && format.m2(unit.areaType),
          t('prices.complex.incomplete', {
            date: format.date(complex.incompleteFrom),
          }),
        ])}
      >
        <ChoiceChips
          label={t('prices.complex.deals')}
          options={DEAL_KINDS.map(value => ({
            value,
            label: t(`common.dealType.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      </Section>
    </>
  );

  return (
    <>
      <PagedList
        query={deals}
        header={header}
        renderItem={renderDeal}
        ItemSeparatorComponent={Rule}
        empty={<EmptyState compact title={t('prices.complex.noDeals')} />}
      />
      <ListingsSheet
        complexId={id}
        visible={showsListings}
        onClose={() => setShowsListings(false)}
      />
    </>
  );
};

const ComplexScreen = ({ route }) => {
  const { t } = useTranslation();
  const { complexId, areaType } = route.params;
  const query = useApiQuery(['complex', complexId], call =>
    fetchComplex(complexId, call),
  );
  return (
    <Screen title={query.data?.name ?? t('prices.complex.title')}>
      <QueryState query={query}>
        {complex => (
          <ComplexView
            key={complex.id}
            complex={complex}
            firstType={areaType}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default ComplexScreen;
