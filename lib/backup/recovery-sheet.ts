import escape from "escape-html";
import { PALETTES } from "@/constants/colors";
import type { Locale } from "@/lib/i18n/locale";
import type { Printable } from "@/lib/reports/build";
import { fontRules } from "@/lib/reports/fonts";
import { reportPage } from "@/lib/reports/html";
import type { Place } from "./credentials";

const STEPS = ["install", "restore", "enter"] as const;
const LONGEST_PIN = 8;

// A fixed-width face keeps l from 1, and O from 0.
const STYLES = `
  h3 { margin: 1.2em 0 0.3em; font-size: 1.1em; font-weight: 600 }
  code { display: block; padding: 0.6em; border-radius: 0.5em; background: ${PALETTES.light.well};
    font: 1.25em/1.5 monospace; word-break: break-all }
  #pin { display: flex; gap: 0.4em; margin-bottom: 0.3em }
  #pin i { flex: 0 1 2.6em; height: 3em; border: 1px solid ${PALETTES.light.outline}; border-radius: 0.4em }
  ol { margin: 0 0 1.2em; padding-left: 1.5em }
  ol:lang(bn) { list-style: bengali }`;

/** All that a restore needs but the PIN, which the phone does not know and the owner writes in. */
export async function recoverySheet(
  locale: Locale,
  { url, secret }: Place,
  shopName: string,
): Promise<Printable> {
  const { t } = locale;
  const element = (name: string, text: string): string => `<${name}>${escape(text)}</${name}>`;
  const title = t("backup.sheet.title");
  const body = [
    `<style>${STYLES}</style>`,
    `<header><div>${element("h1", title)}${element("h2", shopName || t("common.appName"))}</div>`,
    `${element("p", locale.day(Date.now()))}</header>`,
    element("h3", t("backup.fields.url")),
    element("code", url),
    element("h3", t("backup.sheet.secret")),
    secret ? element("code", secret) : element("p", t("backup.sheet.noSecret")),
    element("h3", t("backup.fields.pin")),
    `<div id="pin">${"<i></i>".repeat(LONGEST_PIN)}</div>`,
    element("small", t("backup.sheet.writePin")),
    element("h3", t("backup.sheet.how")),
    `<ol>${STEPS.map((step) => element("li", t(`backup.sheet.steps.${step}`, { app: t("common.appName"), button: t("settings.firstRun.restore") }))).join("")}</ol>`,
    `<p>${element("b", t("backup.sheet.keepSafe"))}</p>`,
  ].join("\n");
  return { fileName: title, html: reportPage(locale.language, title, await fontRules(body), body) };
}
