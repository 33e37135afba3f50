import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/theme';
import ErrorState from '../states/ErrorState';
import LoadingState from '../states/LoadingState';
import QueryState from '../states/QueryState';
import RecyclingList from './RecyclingList';

const idOf = item => String(item.id);
const Gap = () => <View style={styles.gap} />;

// The rows of a `usePagedQuery`, with every state that a list can be in.
const PagedList = ({ query, header, empty, footer, ...props }) => {
  const { items, isFetchNextPageError, isFetchingNextPage } = query;
  const { bottom } = useSafeAreaInsets();
  const [pulled, setPulled] = useState(false);

  const refresh = async () => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };

  const loadMore = async () => {
    // A reload under way swallows the first call, which only waits for it.
    if (query.isRefetching) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <RecyclingList
      data={items}
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          {header && <View style={styles.header}>{header}</View>}
          {!isFetchNextPageError && (
            <QueryState query={query}>
              {() => items.length === 0 && empty}
            </QueryState>
          )}
        </>
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          {isFetchingNextPage && <LoadingState compact />}
          {isFetchNextPageError && !isFetchingNextPage && (
            <ErrorState compact error={query.error} onRetry={loadMore} />
          )}
          {footer}
        </View>
      }
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={query.hasNextPage ? loadMore : undefined}
      onEndReachedThreshold={1}
      // Unbounded, every row that a long jump mounted would stay mounted.
      maxItemsInRecyclePool={10}
      // Left on, it would hide a newly saved first row above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { paddingTop: space.md },
  gap: { height: space.md },
});

export default PagedList;
