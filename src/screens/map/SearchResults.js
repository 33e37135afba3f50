import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Body, Card, MenuRow } from '../../components';
import { ComplexMatches } from '../../components/ComplexSearch';
import { boxAround } from '../../components/map/camera';
import { useApiQuery, useDebounced } from '../../hooks';
import { searchPlaces } from '../../services/map';
import { notify } from '../../stores/overlays';

const PLACE_ZOOM = 14;
const COMPLEX_ZOOM = 15;

const SearchResults = ({ text, onJump }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settled = useDebounced(text.trim());
  const { data, isLoading } = useApiQuery(
    ['placeSearch', settled],
    call => searchPlaces(settled, call),
    {
      placeholderData: keepPreviousData,
      meta: { persist: false },
    },
  );
  const places = data?.items ?? [];

  const pickComplex = ({ id: complexId, name: complexName, lat, lng }) => {
    const spot = { complexId, complexName, lat, lng };
    if (lat === null) {
      notify(t('map.search.unplaced'));
      navigation.navigate('Complex', { complexId });
    } else {
      onJump({ bbox: boxAround([spot]), maxZoom: COMPLEX_ZOOM }, spot);
    }
  };

  return (
    <Body>
      {places.length > 0 && (
        <Card>
          {places.map(({ id, kind, name, fullName, bbox }) => (
            <MenuRow
              key={id}
              icon={kind === 'station' ? 'subway-outline' : 'location-outline'}
              title={name}
              caption={fullName}
              onPress={() => onJump({ bbox, maxZoom: PLACE_ZOOM })}
            />
          ))}
        </Card>
      )}
      {/* Places that came later would push a complex from under the finger. */}
      <View style={isLoading && styles.waiting}>
        <ComplexMatches
          text={text}
          hideEmpty={places.length > 0}
          onPick={pickComplex}
        />
      </View>
    </Body>
  );
};

const styles = StyleSheet.create({
  waiting: { display: 'none' },
});

export default SearchResults;
