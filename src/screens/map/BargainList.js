import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, PagedList, Row } from '../../components';
import ListingRow from '../../components/ListingRow';
import { boxAround } from '../../components/map/camera';
import { space } from '../../constants/theme';
import { useApiQuery } from '../../hooks';
import { fetchNearest } from '../../services/map';
import { sheetFilterCount, withoutSheetFilters } from './filters';

const NoBargains = ({ search, onFilters, onJump }) => {
  const { t } = useTranslation();
  const nearest = useApiQuery(
    ['nearestBargains', search],
    call => fetchNearest(search, call),
    {
      meta: { persist: false },
    },
  ).data?.items;

  return (
    <>
      <EmptyState compact title={t('map.empty.title')} />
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
        {sheetFilterCount(search.filters) > 0 && (
          <Button
            compact
            variant="neutral"
            title={t('map.empty.clear')}
            onPress={() => onFilters(withoutSheetFilters(search.filters))}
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
  ...props
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rank } = search.filters;
  const renderItem = useCallback(
    ({ item }) => <ListingRow listing={item} rank={rank} />,
    [rank],
  );

  return (
    <PagedList
      testID="bargains"
      query={list}
      renderItem={renderItem}
      empty={
        <NoBargains search={search} onFilters={onFilters} onJump={onJump} />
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
