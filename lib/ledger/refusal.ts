import type { TextKey } from "@/lib/i18n/resources";

export type RefusalValues = Record<string, string | number>;

/** A failure whose cause can be told to the owner, in their language. */
export class Refusal extends Error {
  constructor(
    readonly key: TextKey,
    readonly values: RefusalValues = {},
  ) {
    super(key);
    this.name = "Refusal";
  }
}
