import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  FigureTiles,
  PagedList,
  QueryState,
  Screen,
  Section,
  Tag,
  ValueRow,
} from '../../components';
import ListingRow from '../../components/ListingRow';
import { useApiQuery, useFormat, usePagedQuery } from '../../hooks';
import { fetchListings } from '../../services/listings';
import { fetchOffice } from '../../services/offices';
import { dial } from '../../utils/dial';
import { useOfficeFigures } from './useOfficeFigures';

const renderListing = ({ item }) => <ListingRow listing={item} />;

const OfficeProfile = ({ office }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = useOfficeFigures(office);
  const { phone, brokerName, registrationNo, address } = office;
  const dongs = office.dongs.map(dong => dong.name).join(', ');
  return (
    <Card>
      <Tag tone="safe" title={t('offices.verified')} />
      <AppText variant="title">{office.name}</AppText>
      <FigureTiles
        figures={Object.entries(figures).map(([name, count]) => ({
          label: t(`offices.tiles.${name}`),
          value: format.count(count),
        }))}
      />
      {Object.entries({ phone, brokerName, registrationNo, address, dongs })
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <ValueRow
            key={name}
            label={t(`offices.facts.${name}`)}
            value={value}
          />
        ))}
      <Button
        variant="call"
        icon="call"
        title={t('offices.contact')}
        onPress={() => dial(phone)}
      />
    </Card>
  );
};

const OfficeScreen = ({ route }) => {
  const { t } = useTranslation();
  const { officeId } = route.params;
  const query = useApiQuery(['office', officeId], call =>
    fetchOffice(officeId, call),
  );
  const listings = usePagedQuery(['officeListings', officeId], call =>
    fetchListings({ officeId }, call),
  );
  return (
    <Screen title={t('offices.title')}>
      <QueryState query={query}>
        {office => (
          <PagedList
            query={listings}
            header={
              <>
                <OfficeProfile office={office} />
                <Section icon="pricetags" title={t('offices.listings')} />
              </>
            }
            renderItem={renderListing}
            empty={<EmptyState compact title={t('offices.noListings')} />}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default OfficeScreen;
