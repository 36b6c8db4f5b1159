import { Big } from "big.js";
import type { LedgerSettings } from "@/lib/db/settings";
import { isRupee } from "@/lib/ledger/currency";
import type { Minor } from "@/lib/ledger/types";

/** Unlike an e-mail address, it has no dot after the @. */
const UPI_ID = /(?:^|[\s:,(])([a-z\d][\w.-]+@[a-z][a-z\d]+)(?=$|[\s,)])/i;

/** What a UPI app reads from a QR. There is none without a UPI id, or for a book that is not in rupees. */
export function upiLink(
  { shopPayId, shopName, currencySymbol }: LedgerSettings,
  amount: Minor,
): string | undefined {
  const id = UPI_ID.exec(shopPayId)?.[1];
  if (!id || amount <= 0 || !isRupee(currencySymbol)) return undefined;
  return `upi://pay?pa=${id}&pn=${encodeURIComponent(shopName || id)}&am=${Big(amount).div(100).toFixed(2)}&cu=INR`;
}
