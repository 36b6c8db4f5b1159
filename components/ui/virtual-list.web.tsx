import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { FlatList, View, type CellRendererProps, type FlatListProps } from "react-native";

const ROWS_IN_VIEW = 7;

/** Behind another screen a row measures nothing. Told so, the list would lose its place. */
function Cell({ onLayout, style, children }: CellRendererProps<unknown>): ReactElement {
  return (
    <View style={style} onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)}>
      {children}
    </View>
  );
}

/** Rows below the first screenful are drawn after it. */
function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}

/**
 * Not FlashList: its recycled rows stand in the page out of order, which misleads a screen reader.
 * Keyed by place, rows are recycled here too, and stay in order.
 */
export function VirtualList<Row>({ renderItem, ...props }: FlatListProps<Row>): ReactElement {
  return (
    <FlatList
      {...props}
      initialNumToRender={ROWS_IN_VIEW}
      CellRendererComponent={Cell}
      windowSize={5}
      maxToRenderPerBatch={4}
      keyExtractor={(_row, place) => String(place)}
      renderItem={(row) =>
        row.index < ROWS_IN_VIEW ? (renderItem?.(row) ?? null) : <Later>{renderItem?.(row)}</Later>
      }
    />
  );
}
