import { array, object } from "zod/mini";
import { amountRule, oneOf } from "@/lib/ledger/rules";
import {
  shapeOf,
  STAMP_FIELDS,
  type FieldSpecs,
  type Shape,
  type Stamps,
  type ValuesOf,
} from "../core/shape";
import { ENTRY_FIELDS } from "../entries/fields";

const DRAWER_KINDS = ["count", "to-bank", "from-bank"] as const;

/** A count of the drawer, or a move between it and the bank. Neither is an entry. */
export const DRAWER_FIELDS = {
  kind: { rule: () => oneOf(DRAWER_KINDS) },
  amount: { rule: () => amountRule(0) },
  occurredAt: ENTRY_FIELDS.occurredAt,
  note: ENTRY_FIELDS.note,
  /** For a count that was made note by note. */
  banknotes: {
    rule: () => array(object({ value: amountRule(1), count: amountRule(1) })),
    holds: "json",
    absent: [],
  },
} satisfies FieldSpecs;

export type DrawerFields = ValuesOf<typeof DRAWER_FIELDS>;
export type DrawerRecord = DrawerFields & Stamps;

export const DRAWER: Shape<DrawerRecord, "drawer"> = shapeOf("drawer", { ...STAMP_FIELDS, ...DRAWER_FIELDS });
