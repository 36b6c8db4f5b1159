export type ImportParams = undefined;
