import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";

/** Not FlashList: its recycled rows stand in the page out of order, which misleads a screen reader. */
export function VirtualList<Row>(props: FlatListProps<Row>): ReactElement {
  return <FlatList initialNumToRender={7} windowSize={5} {...props} />;
}
