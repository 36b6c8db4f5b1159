import { useEffect, useRef, type ReactElement } from "react";
import { VirtualList, type VirtualListRef } from "./virtual-list";

interface ListProps<Row> {
  rows: readonly Row[];
  renderRow(row: Row, index: number): ReactElement;
  keyOf(row: Row): string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  onEndReached?(): void;
  onScroll?(offset: number): void;
  /** The list returns to its top when this changes. */
  topKey?: string;
  clearsFloatingButton?: boolean;
}

const GUTTERS = { paddingHorizontal: 16, paddingBottom: 16 };
const GUTTERS_AND_BUTTON = { ...GUTTERS, paddingBottom: 88 };

/** The virtualised list, inside 16-point gutters. A phone recycles its rows, so a row keeps no state. */
export function List<Row>({
  rows,
  renderRow,
  keyOf,
  topKey,
  onScroll,
  ...props
}: ListProps<Row>): ReactElement {
  const list = useRef<VirtualListRef<Row>>(null);
  const shownKey = useRef(topKey);
  useEffect(() => {
    if (shownKey.current !== topKey) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownKey.current = topKey;
  }, [topKey]);
  return (
    <VirtualList
      ref={list}
      data={rows}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyExtractor={keyOf}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.empty}
      onEndReached={props.onEndReached}
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      scrollEventThrottle={50}
      onEndReachedThreshold={0.5}
      contentContainerStyle={props.clearsFloatingButton ? GUTTERS_AND_BUTTON : GUTTERS}
      keyboardShouldPersistTaps="handled"
    />
  );
}
