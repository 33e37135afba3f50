import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, QueryState } from '../../../components';
import { boxAround, CENTRAL_SEOUL } from '../../../components/map/camera';
import PinMap from '../../../components/map/PinMap';
import { space } from '../../../constants/theme';
import { useApiQuery, useFormat } from '../../../hooks';
import { findComplexes } from '../../../services/prices';
import MatchCard, { pricedFirst } from './MatchCard';
import { spacedOut } from './spacedOut';

const WHOLE_WORLD = [-180, -90, 180, 90];
const MAX_IN_VIEW = 100;
const CLOSEST_OPENING_ZOOM = 15.5;

const useMatchesIn = (conditions, bbox, options) => {
  const wanted = { ...conditions, bbox: bbox.join(), limit: MAX_IN_VIEW };
  return useApiQuery(
    ['finderMap', wanted],
    call => findComplexes(wanted, call),
    { meta: { persist: false }, ...options },
  );
};

const MatchesInView = ({ conditions, camera, unplaced }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  const [view, setView] = useState(null);
  const [chosen, setChosen] = useState(null);
  const query = useMatchesIn(conditions, view?.bbox ?? WHOLE_WORLD, {
    placeholderData: keepPreviousData,
  });
  const shown = view && query.data ? spacedOut(query.data.items, view) : [];

  const pins = shown.map(({ id, lat, lng, name, areaTypes }) => {
    const [unit] = pricedFirst(areaTypes);
    return {
      id,
      lat,
      lng,
      label: unit?.priceKrw ? format.won(unit.priceKrw) : undefined,
      caption: name,
      selected: id === chosen?.id,
    };
  });

  return (
    <>
      <QueryState compact query={query}>
        {({ count }) => (
          <View style={styles.count}>
            <AppText variant="strong" numberOfLines={1}>
              {shown.length < count
                ? t('finder.someInView', {
                    drawn: shown.length,
                    total: format.count(count),
                  })
                : t('finder.allInView', { total: count })}
            </AppText>
            {unplaced > 0 && (
              <AppText variant="small" color="soft">
                {t('finder.unplaced', { shown: format.count(unplaced) })}
              </AppText>
            )}
          </View>
        )}
      </QueryState>
      <View style={styles.fill}>
        <PinMap
          pins={pins}
          camera={camera}
          onViewChange={setView}
          onPinPress={pin => setChosen(shown.find(({ id }) => id === pin.id))}
          onPress={() => setChosen(null)}
          style={styles.fill}
        />
        {chosen && (
          <MatchCard
            complex={chosen}
            maxAreaTypes={1}
            style={[styles.chosen, { bottom: bottom + space.xxl }]}
          />
        )}
      </View>
    </>
  );
};

// Opens around the largest matches, and then shows those in view.
const MatchMap = ({ conditions, count }) => (
  <QueryState query={useMatchesIn(conditions, WHOLE_WORLD)}>
    {({ items, count: placed }) => (
      <MatchesInView
        key={JSON.stringify(conditions)}
        conditions={conditions}
        unplaced={count - placed}
        camera={
          items.length
            ? { bbox: boxAround(items), maxZoom: CLOSEST_OPENING_ZOOM }
            : CENTRAL_SEOUL
        }
      />
    )}
  </QueryState>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  count: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  chosen: { position: 'absolute', left: space.gutter, right: space.gutter },
});

export default MatchMap;
