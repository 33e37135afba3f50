import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LISTING_LIFE_DAYS } from '../../../domain/discount';
import { Button, IconButton, Row } from '../../components';
import { useSave } from '../../hooks';
import { editListing } from '../services/listings';

const ListingButtons = ({ listing, onMore }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renewal = useSave(() => editListing(listing.id, {}), {
    done: t('agent.listings.renewed', { days: LISTING_LIFE_DAYS }),
  });

  return (
    <Row wrap>
      {listing.status !== 'closed' && (
        <Button
          compact
          variant="secondary"
          title={t('agent.listings.renew')}
          disabled={renewal.disabled}
          onPress={renewal.save}
          style={styles.button}
        />
      )}
      <Button
        compact
        variant="neutral"
        title={t('agent.listings.edit')}
        onPress={() =>
          navigation.navigate('ListingForm', { listingId: listing.id })
        }
        style={styles.button}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('agent.listings.more')}
        onPress={() => onMore(listing)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });

export default ListingButtons;
