import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useIsOnline } from '../../offline';
import { CARD_GAP, makeStyles, radius, SCREEN_MARGIN } from '../../theme';
import { ActionButton } from '../ActionButton';
import { LoadingPlaceholder } from '../feedback/LoadingPlaceholder';
import { StateView } from '../feedback/StateView';
import { RowDivider } from '../ListRow';
import { ScreenScroll } from './ScreenScroll';
import { usePullToRefresh } from './usePullToRefresh';

const getRecordId = (record) => record.id;
const KEEP_SCROLL_OFFSET = { disabled: true };

/** One row's part of the card that the rows of a virtualized list form together. */
export function CardSlice({ isFirst, isLast, dividerInset, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && dividerInset !== null && <RowDivider inset={dividerInset} />}
      {children}
    </View>
  );
}

/** The state of a list whose search `term` or filters match nothing. */
export function NoResultsView({ term, text, onClear }) {
  return (
    <StateView
      isNeutral
      icon="search"
      title={term ? `No match for “${term}”` : 'Nothing here'}
      text={text ?? (term ? 'Check the spelling, or try fewer words.' : 'Nothing matches this filter.')}
      action={{ label: term ? 'Clear search' : 'Clear filters', onPress: onClear }}
    />
  );
}

function NextPageFooter({ list }) {
  const isOnline = useIsOnline();
  if (!list.hasMore || !isOnline) return null;
  if (list.loadMoreError)
    return <ActionButton variant="text" isCompact label="Load more" onPress={list.loadMore} />;
  return <ActivityIndicator aria-label="Loading more" style={{ margin: 16 }} />;
}

/**
 * Draws a `useRecordList` result, with its loading and empty states and further pages.
 *
 * `renderItem(record, index)` should be a stable function that returns a memoized row. `layout` is
 * `cards` (each row draws its own card), `rows` (one card with dividers; `dividerInset={null}` for
 * none) or `plain` (no frame and no gap, for headings between `CardSlice`s).
 * `header` and `footer` scroll with the list. `empty` is a `StateView` or `NoResultsView`, or a
 * single row if there is a `header`. Other props go to FlashList.
 */
export function RecordList({
  list,
  items = list.items,
  renderItem,
  layout = 'cards',
  dividerInset,
  header,
  footer,
  empty,
  ...props
}) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(list);
  const lastIndex = (items?.length ?? 0) - 1;
  const renderRow = useCallback(
    ({ item, index }) =>
      layout === 'rows' ? (
        <CardSlice isFirst={index === 0} isLast={index === lastIndex} dividerInset={dividerInset}>
          {renderItem(item, index)}
        </CardSlice>
      ) : (
        <View style={layout === 'cards' && index !== lastIndex && styles.spacedCard}>
          {renderItem(item, index)}
        </View>
      ),
    [dividerInset, lastIndex, layout, renderItem, styles],
  );

  const placeholder = !items && (
    <LoadingPlaceholder shape={layout} isStalled={Boolean(list.error) || !isOnline} />
  );
  if (lastIndex === -1 && !header)
    return placeholder ? <ScreenScroll query={list}>{placeholder}</ScreenScroll> : empty;
  return (
    <FlashList
      data={items}
      keyExtractor={getRecordId}
      renderItem={renderRow}
      refreshControl={refreshControl}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={placeholder || empty}
      ListFooterComponent={
        <>
          <NextPageFooter list={list} />
          {footer && <View style={styles.footer}>{footer}</View>}
        </>
      }
      {...props}
    />
  );
}

const useStyles = makeStyles((theme) => {
  const borderWidth = theme.elevation.borderWidth ?? 0;
  return {
    content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
    header: { gap: CARD_GAP, marginBottom: CARD_GAP },
    footer: { gap: CARD_GAP, marginTop: CARD_GAP },
    spacedCard: { marginBottom: CARD_GAP },
    slice: {
      backgroundColor: theme.colorSurface,
      borderColor: theme.colorBorder,
      borderLeftWidth: borderWidth,
      borderRightWidth: borderWidth,
    },
    firstSlice: {
      borderTopWidth: borderWidth,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastSlice: {
      borderBottomWidth: borderWidth,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  };
});
