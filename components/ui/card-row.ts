export interface RowEdges {
  first: boolean;
  last: boolean;
}

/** The classes by which rows of a virtualised list look like one card with hairlines. */
export function cardRow({ first, last }: RowEdges): string {
  return `flex-row items-center border-x border-t border-line bg-card ${first ? "rounded-t-2xl" : ""} ${last ? "rounded-b-2xl border-b" : ""}`;
}
