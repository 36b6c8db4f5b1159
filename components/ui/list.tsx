import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { gutters, type ListProps } from "./list-props";

// Anchored, a new first row would land above the top edge, out of sight.
const NOT_ANCHORED = { disabled: true };

export function List<Row>({
  rows,
  renderRow,
  keyOf,
  topKey,
  onScroll,
  ...props
}: ListProps<Row>): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);
  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyExtractor={keyOf}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.empty}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={0.5}
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      contentContainerStyle={gutters(props.clearsFloatingButton)}
      maintainVisibleContentPosition={NOT_ANCHORED}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
