import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { GUESSED_ROW_HEIGHT, gutters, type ListProps } from "./list-props";
import { View } from "./primitives";

// Anchored, a new first row would land above the top edge, out of sight.
const NOT_ANCHORED = { disabled: true };
const GAP_ROW = { height: GUESSED_ROW_HEIGHT };
/** Skipped rows are asked for this far ahead, so that they are back before they are drawn. */
const ROWS_AHEAD = 20;

export function List<Row>({
  rows,
  renderRow,
  keyOf,
  topKey,
  onScroll,
  paging,
  ...props
}: ListProps<Row>): ReactElement {
  const list = useRef<FlashListRef<Row | null>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);
  const skipped = paging?.skipped ?? 0;

  function follow(offset: number): void {
    onScroll?.(offset);
    if (skipped === 0) return;
    const ahead = Math.max((list.current?.getFirstVisibleIndex() ?? 0) - ROWS_AHEAD, 0);
    if (ahead < skipped) paging?.onGapReached(ahead);
  }

  // A skipped row keeps its index, by which FlashList remembers its height.
  return (
    <FlashList
      ref={list}
      data={[...Array<null>(skipped).fill(null), ...rows]}
      renderItem={({ item, index }) =>
        item === null ? <View style={GAP_ROW} /> : renderRow(item, index - skipped)
      }
      keyExtractor={(item, index) => (item === null ? `gap ${index}` : keyOf(item))}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.empty}
      onEndReached={paging?.onEndReached}
      onEndReachedThreshold={0.5}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
      contentContainerStyle={gutters(props.clearsFloatingButton)}
      maintainVisibleContentPosition={NOT_ANCHORED}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
