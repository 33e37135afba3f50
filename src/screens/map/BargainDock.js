// The library's sheet is a modal, which would block the map. So the list is
// docked under the map, and opens whole in the sheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  PanResponder,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText, Chip, IconButton, Row, Sheet } from '../../components';
import { radius, space, themedStyles, useColors } from '../../constants/theme';
import BargainList from './BargainList';
import PinLegend from './PinLegend';
import { useBargainCount } from './useBargains';

const SHARE_OF_WINDOW = 0.34;
const SWIPE_POINTS = 12;

const BargainDock = ({
  search,
  list,
  pins,
  lastViewed,
  picked,
  onUnpick,
  onFilters,
  onJump,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const countText = useBargainCount();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW);
  const [open, setOpen] = useState(false);
  const [swipeUp] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (event, { dy }) => dy < -SWIPE_POINTS,
      onPanResponderGrant: () => setOpen(true),
    }),
  );

  const { filters } = search;
  const byToday = filters.rank === 'today';
  const title =
    picked?.complexName ??
    (pins.data?.total && !picked
      ? countText(pins.data.total, pins.data.more)
      : t('map.list.title'));
  const order = (
    <AppText
      variant="small"
      color="soft"
      numberOfLines={1}
      style={styles.shrink}
    >
      {lastViewed
        ? t('map.list.lastViewed')
        : t(`map.list.order.${filters.rank ?? 'average'}`)}
    </AppText>
  );
  const rankSwitch = (
    <Chip
      role="switch"
      title={t('map.list.byToday')}
      label={t('map.list.byTodayLabel')}
      selected={byToday}
      onPress={() =>
        onFilters({ ...filters, rank: byToday ? undefined : 'today' })
      }
    />
  );
  const rows = header => (
    <BargainList
      // A new search starts from the top.
      key={JSON.stringify(picked ?? search)}
      search={search}
      list={list}
      header={header}
      complexId={picked?.complexId}
      onFilters={onFilters}
      onJump={camera => {
        setOpen(false);
        onJump(camera);
      }}
    />
  );

  return (
    <View style={[styles.dock, { height }]}>
      <View {...swipeUp.panHandlers} style={styles.top}>
        <View style={styles.handle} />
        <Row gap="xs">
          <View style={styles.fill}>
            <Row>
              <AppText
                role="heading"
                variant="section"
                numberOfLines={1}
                style={styles.shrink}
              >
                {title}
              </AppText>
              {list.isPlaceholderData && list.isFetching && (
                <ActivityIndicator
                  aria-label={t('common.loading')}
                  color={colors.fill}
                />
              )}
            </Row>
            {order}
          </View>
          {picked ? (
            <IconButton
              icon="close"
              label={t('map.list.unpick')}
              onPress={onUnpick}
            />
          ) : (
            rankSwitch
          )}
          <IconButton
            icon="chevron-up"
            variant="plain"
            label={t('map.list.expand')}
            onPress={() => setOpen(true)}
          />
        </Row>
      </View>
      {!open && rows()}
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Row spread style={styles.sheetBar}>
          {order}
          {rankSwitch}
        </Row>
        {rows(!byToday && <PinLegend />)}
      </Sheet>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  dock: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: `0 0 8px ${colors.pinShadow}`,
  },
  top: {
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    paddingBottom: space.xs,
    userSelect: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 6,
    marginBottom: 2,
    marginRight: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldEdge,
  },
  sheetBar: { paddingHorizontal: space.gutter },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
}));

export default BargainDock;
