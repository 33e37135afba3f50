import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  MenuRow,
  PagedList,
  QueryState,
  Section,
  Sheet,
} from '../../../components';
import ListingRow from '../../../components/ListingRow';
import { usePagedQuery } from '../../../hooks';
import { fetchListings } from '../../../services/listings';

const PREVIEWED = 3;

const useListings = complexId =>
  usePagedQuery(['complexListings', complexId], call =>
    fetchListings({ complexId }, call),
  );

const OfferedListing = ({ listing }) => {
  const navigation = useNavigation();
  return (
    <ListingRow listing={listing}>
      <MenuRow
        icon="business"
        title={listing.officeName}
        onPress={() =>
          navigation.navigate('Office', { officeId: listing.officeId })
        }
      />
    </ListingRow>
  );
};

const renderListing = ({ item }) => <OfferedListing listing={item} />;

export const ListingsPreview = ({ complexId, onShowAll }) => {
  const { t } = useTranslation();
  const query = useListings(complexId);
  const { items } = query;
  return (
    <Section
      icon="pricetags"
      title={t('prices.complex.listings')}
      action={
        items.length > PREVIEWED && (
          <Button
            compact
            variant="text"
            title={t('prices.complex.allListings')}
            onPress={onShowAll}
          />
        )
      }
    >
      <QueryState compact query={query}>
        {() =>
          items.length ? (
            items
              .slice(0, PREVIEWED)
              .map(item => <OfferedListing key={item.id} listing={item} />)
          ) : (
            <AppText color="soft">{t('prices.complex.noListings')}</AppText>
          )
        }
      </QueryState>
    </Section>
  );
};

export const ListingsSheet = ({ complexId, ...props }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('prices.complex.listings')} {...props}>
      <PagedList query={useListings(complexId)} renderItem={renderListing} />
    </Sheet>
  );
};
