import type { PartyType } from "@/lib/ledger/types";
import { wayOfCell, type Side, type Way } from "../cells/sides";
import { distinct, remembered } from "../collections";
import { isFilled, type Cell } from "../files/table";
import { voucherColumn } from "../layout/columns";
import type { Layout } from "../layout/layout";
import type { FileParty } from "./roster";

const TRADES: Partial<Record<Way, PartyType>> = { sale: "customer", purchase: "supplier" };
/** In a book of vouchers, receipts are from customers and payments are to suppliers. */
const SETTLEMENTS: Partial<Record<Way, PartyType>> = {
  got: "customer",
  paid: "supplier",
  cashOut: "supplier",
};
const CASH_SIDES: Partial<Record<Way, Side>> = { sale: "in", got: "in", purchase: "out", paid: "out" };

/** What follows from a row's being a sale, a purchase, a receipt or a payment. */
export interface Vouchers {
  areNamed: boolean;
  /** Other rows say which they are, and this one does not. */
  isMissing(cells: Cell[]): boolean;
  /** Notes what the row says of its party's type. */
  lean(party: FileParty, cells: Cell[], columnWay: Way | undefined): void;
  /** With no party, a debit is to the cash account itself, so only the voucher tells the side. */
  cashSide(cells: Cell[]): Side | undefined;
}

export function vouchersOf({ columns }: Layout): Vouchers {
  const named = voucherColumn(columns);
  const column =
    named ?? columns.find(({ heading, role }) => heading === "kind" && role !== "type" && role !== "mode");
  const wayOf = remembered(wayOfCell);
  const wayIn = (cells: Cell[]): Way | undefined => column && wayOf(cells[column.index] ?? "");
  const ways = [...distinct(column?.cells ?? []).map(wayOf), ...columns.map(({ way }) => way)];
  const tellsPayments =
    named !== undefined || (["sale", "purchase", "got"] as const).every((way) => ways.includes(way));
  return {
    areNamed: named !== undefined,
    isMissing: (cells) => named !== undefined && !isFilled(cells[named.index]),
    lean(party, cells, columnWay) {
      const way = wayIn(cells) ?? columnWay;
      if (!way) return;
      party.traded ??= TRADES[way];
      if (tellsPayments) party.leaning ??= SETTLEMENTS[way];
    },
    cashSide(cells) {
      const way = named && wayIn(cells);
      return way && CASH_SIDES[way];
    },
  };
}
