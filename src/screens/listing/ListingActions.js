import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components';
import { space } from '../../constants/theme';
import { dial } from '../../utils/dial';

const ListingActions = ({ listing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dealType, priceKrw, areaM2, type, dongCode, complex } = listing;

  const calculate = () =>
    navigation.navigate('Calculator', {
      priceKrw,
      areaM2,
      type,
      ...(dongCode && { dongCode }),
    });
  const checkJeonse = () =>
    navigation.navigate('JeonseCheck', {
      query: `${complex.regionName} ${complex.lot}`,
      areaM2,
      depositKrw: priceKrw,
    });

  return (
    <Row style={styles.bar}>
      {dealType === 'sale' && (
        <Button
          compact
          title={t('prices.complex.calculate')}
          style={styles.button}
          onPress={calculate}
        />
      )}
      {/* Officetels have no assessed price to check against. */}
      {dealType === 'jeonse' && type !== 'officetel' && (
        <Button
          compact
          title={t('prices.complex.checkJeonse')}
          style={styles.button}
          onPress={checkJeonse}
        />
      )}
      <Button
        compact
        variant="call"
        icon="call"
        title={t('offices.contact')}
        style={styles.button}
        onPress={() => dial(listing.office.phone)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 52,
    paddingHorizontal: space.sm,
  },
});

export default ListingActions;
