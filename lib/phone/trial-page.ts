import escape from "escape-html";
import type { Locale } from "@/lib/i18n/locale";
import type { Printable } from "@/lib/reports/build";
import { fontRules } from "@/lib/reports/fonts";
import { reportPage } from "@/lib/reports/html";
import { sampleLines } from "./sample";

/** A page with a report's fonts and styles, and nothing of the ledger. */
export async function trialPage({ t, language }: Locale): Promise<Printable> {
  const fileName = t("phone.checks.pdf.file");
  const lines = sampleLines().map((line) => `<h2>${escape(line)}</h2><p>${escape(line)}</p><br>`);
  const body = `<header><h1>${escape(fileName)}</h1></header>${lines.join("")}`;
  return { fileName, html: reportPage(language, fileName, await fontRules(body), body) };
}
