import { systemFacts } from "@/lib/device/system-facts";
import type { Locale } from "@/lib/i18n/locale";
import type { CheckName, CheckOutcomes } from "./outcome";

const MARKS = { passed: "✓", failed: "✗", limited: "–", open: "?" };

/** The result, to send to whoever helps the owner. Nothing in it comes from the ledger. */
export function checksInWords(
  { t, dayAndTime }: Locale,
  names: CheckName[],
  outcomes: CheckOutcomes,
): string {
  const lines = names.flatMap((name) => {
    const outcome = outcomes[name];
    if (!outcome) return [];
    const cause = outcome.cause ? ` [${outcome.cause}]` : "";
    return `${MARKS[outcome.verdict]} ${t(`phone.checks.${name}.name`)}: ${t(outcome.words)}${cause}`;
  });
  const heading = `${t("common.appName")}: ${t("phone.title")}`;
  return [heading, dayAndTime(Date.now()), systemFacts().join(" · "), "", ...lines].join("\n");
}
