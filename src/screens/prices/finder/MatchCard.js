import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, ValueRow } from '../../../components';
import { useFormat } from '../../../hooks';
import { joinFacts, useFigureText } from '../useFigureText';

// Area types with no recent sale have least to show, so they come last.
export const pricedFirst = areaTypes => [
  ...areaTypes.filter(unit => unit.priceKrw),
  ...areaTypes.filter(unit => !unit.priceKrw),
];

// A complex, with the first few of its area types that met the conditions.
const MatchCard = ({ complex, maxAreaTypes = 3, style }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFigureText();
  const navigation = useNavigation();
  const units = pricedFirst(complex.areaTypes);
  const open = () =>
    navigation.navigate('Complex', {
      complexId: complex.id,
      ...(units[0] && { areaType: units[0].areaType }),
    });
  return (
    <Card onPress={open} style={style}>
      <View>
        <AppText variant="cardTitle">{complex.name}</AppText>
        <AppText variant="small" color="muted">
          {complex.regionName}
        </AppText>
        <AppText variant="small" color="muted">
          {text.facts(complex)}
        </AppText>
      </View>
      {units.slice(0, maxAreaTypes).map(unit => (
        <ValueRow
          key={unit.areaType}
          label={format.area(unit.areaM2)}
          value={format.won(unit.priceKrw)}
          color="link"
          caption={joinFacts([
            text.rooms(unit),
            unit.jeonseRatio &&
              t('finder.ratioAndGap', {
                ratio: text.ratio(unit.jeonseRatio),
                gap: format.won(unit.gapKrw),
              }),
          ])}
        />
      ))}
      {units.length > maxAreaTypes && (
        <AppText variant="caption" color="soft">
          {t('finder.moreSizes', { more: units.length - maxAreaTypes })}
        </AppText>
      )}
    </Card>
  );
};

export default MatchCard;
