import { bn } from "./bn";
import { en } from "./en";
import { hi } from "./hi";

type Paths<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string
    ? Name extends `${infer Plural}_${"one" | "other"}`
      ? Plural
      : Name
    : `${Name}.${Paths<Tree[Name]>}`;
}[keyof Tree & string];

export type TextKey = Paths<typeof en>;

export const RESOURCES = { en: { translation: en }, bn: { translation: bn }, hi: { translation: hi } };
