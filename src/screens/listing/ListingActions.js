import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarText, Button, Row } from '../../components';
import { radius, space, themedStyles } from '../../constants/theme';
import { dial } from '../../utils/dial';

const ListingActions = ({ listing }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + space.md;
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
    <BarText>
      <Row style={[styles.bar, { marginBottom }]}>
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
    </BarText>
  );
};

const useStyles = themedStyles(colors => ({
  // The page scrolls under its top corners.
  bar: {
    alignItems: 'stretch',
    marginTop: -radius.sheet,
    marginHorizontal: space.md,
    padding: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 2px 14px ${colors.pinShadow}`,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 52,
    paddingHorizontal: space.sm,
  },
}));

export default ListingActions;
