import type { ReactElement } from "react";
import type { Paging } from "@/hooks/query/usePages";

/** A virtualised list inside 16-point gutters. Rows are recycled, so a row keeps no state. */
export interface ListProps<Row> {
  rows: readonly Row[];
  renderRow(row: Row, index: number): ReactElement;
  keyOf(row: Row): string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  paging?: Paging;
  onScroll?(offset: number): void;
  /** The list returns to its top when this changes. */
  topKey?: string;
  /** How many rows fit under the header, where the list cannot measure that before it draws. */
  rowsInView?: number;
  clearsFloatingButton?: boolean;
}

/** For a row that has not been measured. */
export const GUESSED_ROW_HEIGHT = 72;

export function gutters(clearsFloatingButton = false): {
  paddingLeft: number;
  paddingRight: number;
  paddingBottom: number;
} {
  return { paddingLeft: 16, paddingRight: 16, paddingBottom: clearsFloatingButton ? 88 : 16 };
}
