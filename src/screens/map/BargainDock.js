// The library's sheet is a modal, which would block the map. So the list is
// docked under the map, and opens whole in the sheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {
  AppText,
  BarText,
  Chip,
  IconButton,
  Row,
  Sheet,
} from '../../components';
import { radius, space, themedStyles, useColors } from '../../constants/theme';
import BargainList from './BargainList';
import ListGuide from './ListGuide';
import { useBargainCount } from './useBargains';
import { useDockDrag } from './useDockDrag';

export const DOCK_HEADER_HEIGHT = 72;

const BargainDock = ({
  search,
  list,
  pins,
  lastViewed,
  height,
  lowered,
  picked,
  onLower,
  onUnpick,
  onFilters,
  onJump,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const countText = useBargainCount();
  const [open, setOpen] = useState(false);
  // The sheet leaves while a listing's page covers it, and comes back at that row.
  const [opened, setOpened] = useState(null);
  const drag = useDockDrag({
    least: DOCK_HEADER_HEIGHT,
    resting: lowered ? DOCK_HEADER_HEIGHT : height,
    onSwipe: up => (up > 0 && !lowered ? setOpen(true) : onLower(up < 0)),
  });

  const close = () => {
    setOpen(false);
    setOpened(null);
  };

  const { filters } = search;
  const { rank = 'average' } = filters;
  const byToday = rank === 'today';
  const listKey = JSON.stringify(picked ?? search);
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
      {lastViewed ? t('map.list.lastViewed') : t(`map.list.order.${rank}`)}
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
  const rows = props => (
    <BargainList
      // A new search starts from the top.
      key={listKey}
      search={search}
      list={list}
      {...props}
      complexId={picked?.complexId}
      onFilters={onFilters}
      onJump={camera => {
        close();
        onJump(camera);
      }}
    />
  );

  return (
    <Animated.View style={[styles.dock, drag.style]}>
      <GestureDetector gesture={drag.gesture}>
        <View testID="dock-handle" style={styles.top}>
          <View style={styles.handle} />
          <BarText>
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
                label={t(lowered ? 'map.list.raise' : 'map.list.expand')}
                onPress={() => (lowered ? onLower(false) : setOpen(true))}
              />
            </Row>
          </BarText>
        </View>
      </GestureDetector>
      {!open && !lowered && rows()}
      <Sheet visible={open} title={title} onClose={close}>
        <BarText>
          <Row spread style={styles.sheetBar}>
            {order}
            {rankSwitch}
          </Row>
        </BarText>
        {rows({
          header: <ListGuide rank={rank} />,
          initialScrollIndex:
            opened?.listKey === listKey && opened.index < list.items.length
              ? opened.index
              : undefined,
          onOpen: index => setOpened({ listKey, index }),
        })}
      </Sheet>
    </Animated.View>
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
