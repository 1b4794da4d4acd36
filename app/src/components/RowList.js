import { Children } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { corners, palette, space } from '../constants/theme';
import { Failure, LastUpdated, RefreshFailure } from './Notice';
import { useColumnProps } from './Screen';
import { Loaded, Loading } from './States';

/**
 * A query's `items` as one long card. Only rows near the screen are drawn; more load on scroll.
 * `header` scrolls with them, and stays while there are none.
 */
export const RowList = ({ query, renderRow, header, empty, footer, ...list }) => {
  const items = query.data?.items ?? [];
  const { hasNextPage, isFetching, isFetchNextPageError, isPlaceholderData, fetchNextPage } = query;
  const loadMore = () => {
    if (hasNextPage && !isFetching && !isFetchNextPageError && !isPlaceholderData) fetchNextPage();
  };
  const listed = items.length > 0;
  const outdated = listed && !isFetchNextPageError && Boolean(query.error || query.staleSince);
  const more = isFetchNextPageError ? (
    <Failure error={query.error} onRetry={fetchNextPage} />
  ) : (
    <Loading />
  );
  return (
    <FlatList
      {...useColumnProps()}
      data={items}
      keyExtractor={(item, at) => item.id ?? String(at)}
      initialNumToRender={15}
      windowSize={9}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        outdated || Children.toArray(header).length > 0 ? (
          <View style={styles.above}>
            {header}
            {outdated && <RefreshFailure query={query} />}
            {outdated && <LastUpdated query={query} />}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View>
          <Loaded query={query}>{() => empty}</Loaded>
        </View>
      }
      ListFooterComponent={
        listed ? <View style={styles.below}>{hasNextPage ? more : footer}</View> : null
      }
      {...list}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    overflow: 'hidden',
    backgroundColor: palette.white,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.line,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  last: { borderBottomLeftRadius: corners.card, borderBottomRightRadius: corners.card },
  above: { gap: space.small, marginBottom: space.medium },
  below: { marginTop: space.medium },
});
