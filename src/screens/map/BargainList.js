import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  PagedList,
  QueryState,
  Row,
} from '../../components';
import ListingRow from '../../components/ListingRow';
import { boxAround } from '../../components/map/camera';
import { space } from '../../constants/theme';
import { useApiQuery } from '../../hooks';
import { fetchNearest } from '../../services/map';
import { sheetFilterCount, withoutSheetFilters } from './filters';

const NoBargains = ({ search, complexId, onFilters, onJump }) => {
  const { t } = useTranslation();
  const { type, rank } = search.filters;
  const narrowed = sheetFilterCount(search.filters) > 0;
  const nearest = useApiQuery(
    ['nearestBargains', search],
    call => fetchNearest(search, call),
    {
      meta: { persist: false },
    },
  ).data?.items;

  return (
    <>
      <EmptyState
        compact
        title={t(complexId ? 'map.empty.complex' : 'map.empty.title')}
      />
      <Row wrap style={styles.actions}>
        {nearest?.length > 0 && (
          <Button
            compact
            variant="secondary"
            icon="navigate"
            title={t('map.empty.nearest')}
            onPress={() => onJump({ bbox: boxAround(nearest) })}
          />
        )}
        {(narrowed || Boolean(type)) && (
          <Button
            compact
            variant="neutral"
            title={t('map.empty.clear')}
            onPress={() =>
              onFilters(
                narrowed ? withoutSheetFilters(search.filters) : { rank },
              )
            }
          />
        )}
      </Row>
    </>
  );
};

const BargainList = ({
  search,
  list,
  complexId,
  onFilters,
  onJump,
  onOpen,
  ...props
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rank } = search.filters;
  const renderItem = ({ item, index }) => (
    <ListingRow
      listing={item}
      rank={rank}
      onPress={() => {
        onOpen?.(index);
        navigation.navigate('ListingDetail', { listingId: item.id });
      }}
    />
  );

  // The list's own spinner and error are too tall for the dock.
  if (!list.data) {
    return <QueryState compact query={list} />;
  }
  return (
    <PagedList
      testID="bargains"
      query={list}
      renderItem={renderItem}
      empty={
        <NoBargains
          search={search}
          complexId={complexId}
          onFilters={onFilters}
          onJump={onJump}
        />
      }
      footer={
        complexId && (
          <Button
            compact
            variant="secondary"
            icon="stats-chart"
            title={t('map.list.complex')}
            onPress={() => navigation.navigate('Complex', { complexId })}
          />
        )
      }
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.gutter,
  },
  actions: { justifyContent: 'center' },
});

export default BargainList;
