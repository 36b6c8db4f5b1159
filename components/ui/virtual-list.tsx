import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

export type VirtualListRef<Row> = FlashListRef<Row>;

// Anchored, a new first row would land above the top edge, out of sight.
const NOT_ANCHORED = { disabled: true };

export function VirtualList<Row>(props: FlashListProps<Row> & { ref: Ref<FlashListRef<Row>> }): ReactElement {
  return <FlashList maintainVisibleContentPosition={NOT_ANCHORED} keyboardDismissMode="on-drag" {...props} />;
}
