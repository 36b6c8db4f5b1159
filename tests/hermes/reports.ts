import { LANGUAGES } from "@/constants/choices";
import { preferences } from "@/lib/db/settings";
import { localeFor } from "@/lib/i18n/locale";
import { ALL_TIME } from "@/lib/ledger/periods";
import { cashSummary } from "@/lib/reports/cash-summary";
import { duesByAge } from "@/lib/reports/dues";
import { entryHistory } from "@/lib/reports/history";
import { reportBody } from "@/lib/reports/html";
import { partySummary } from "@/lib/reports/party-summary";
import { partyStatement } from "@/lib/reports/statement";

/** Each kind of report in each language, as its page's body. */
export async function everyReport(sql) {
  const [{ id }] = await sql.all("SELECT id FROM parties ORDER BY entry_count DESC LIMIT 1");
  const settings = {
    ...preferences.defaults,
    currencySymbol: "₹",
    shopName: "রায় & Co",
    shopPayId: "roy@okbank",
  };
  const pages = [];
  for (const language of LANGUAGES) {
    const source = {
      sql,
      span: ALL_TIME,
      window: { skipped: 0, limit: 200 },
      locale: localeFor({ ...settings, language }),
    };
    for (const report of [
      await partyStatement(source, id),
      await entryHistory(source, "cash"),
      await partySummary(source, "supplier"),
      await cashSummary(source),
      await duesByAge(source, "customer"),
    ]) {
      pages.push(
        reportBody(report, source.locale, { span: ALL_TIME, gaps: {}, madeAt: Date.now(), settings }),
      );
    }
  }
  return pages;
}
