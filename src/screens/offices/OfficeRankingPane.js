import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OFFICE_SORTS } from '../../../domain/prices';
import {
  Body,
  Card,
  ChoiceChips,
  EmptyState,
  Note,
  PagedList,
} from '../../components';
import { RegionPicker } from '../../components/region';
import { usePagedQuery } from '../../hooks';
import { fetchOfficeRanking } from '../../services/prices';
import { useLastRegion } from '../../stores/lastRegion';
import RankedRow from '../prices/RankedRow';
import { joinFacts } from '../prices/useFigureText';
import { useOfficeFigures } from './useOfficeFigures';

const RankedOffice = ({ office, place, sort }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const figures = useOfficeFigures(office);
  const worded = name =>
    figures[name] !== null &&
    t(`offices.figures.${name}`, { count: figures[name] });
  const others = OFFICE_SORTS.filter(name => name !== sort).map(worded);
  return (
    <Card
      testID="office-row"
      onPress={() => navigation.navigate('Office', { officeId: office.id })}
    >
      <RankedRow
        place={place}
        title={office.name}
        figure={worded(sort) || '–'}
        details={[joinFacts(others), office.address]}
      />
    </Card>
  );
};

const OfficeRankingPane = () => {
  const { t } = useTranslation();
  const { dongCode } = useLastRegion();
  const [sort, setSort] = useState('listings');
  const query = usePagedQuery(
    ['officeRanking', dongCode, sort],
    call => fetchOfficeRanking({ dongCode, sort }, call),
    { enabled: Boolean(dongCode) },
  );
  const picker = (
    <RegionPicker
      placeholder={t('offices.chooseDong')}
      value={dongCode}
      onChange={code => useLastRegion.setState({ dongCode: code })}
    />
  );

  if (!dongCode) {
    return (
      <Body>
        {picker}
        <EmptyState
          icon="business-outline"
          title={t('offices.intro')}
          message={t('offices.introDetail')}
        />
      </Body>
    );
  }
  return (
    <PagedList
      query={query}
      header={
        <>
          {picker}
          <ChoiceChips
            label={t('offices.sortBy')}
            options={OFFICE_SORTS.map(value => ({
              value,
              label: t(`offices.sorts.${value}`),
            }))}
            value={sort}
            onChange={setSort}
          />
        </>
      }
      renderItem={({ item, index }) => (
        <RankedOffice office={item} place={index + 1} sort={sort} />
      )}
      footer={query.items.length > 0 && <Note>{t('offices.note')}</Note>}
      empty={
        <EmptyState
          icon="business-outline"
          title={t('offices.none')}
          message={t('offices.noneAdvice')}
        />
      }
    />
  );
};

export default OfficeRankingPane;
