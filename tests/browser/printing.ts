import { chromium, test } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { CHROMIUM } from "../../scripts/chromium";
import { expect, type Shop } from "./shop";

export const preview = (shop: Shop) => shop.find("report-preview").contentFrame();

export async function previewHtml(shop: Shop) {
  await expect(shop.find("report-share")).toBeEnabled({ timeout: 60_000 });
  return shop.find("report-preview").getAttribute("srcdoc");
}

/** The page that a button prints, where no preview shows all of it. */
export async function printedHtml(shop: Shop, button: string) {
  await shop.tap(button);
  const file = shop.page.getByTestId("report-file").contentFrame();
  await expect
    .poll(() => file.locator("html").evaluate(() => location.protocol + document.readyState), {
      timeout: 60_000,
    })
    .toBe("blob:complete");
  return file.locator("html").evaluate(({ outerHTML }) => `<!DOCTYPE html>${outerHTML}`);
}

/** A machine whose only font is one of icons, so that every letter has to come from the page. */
function fontlessEnvironment() {
  const file = test.info().outputPath("fonts.conf");
  const icons = dirname(
    require.resolve("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf"),
  );
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, `<fontconfig><dir>${icons}</dir><cachedir>${dirname(file)}</cachedir></fontconfig>`);
  return { ...process.env, FONTCONFIG_FILE: file };
}

/** Prints as expo-print does, at page load and with no wait for fonts; then reads the PDF with poppler. */
export async function printPdf(html: string) {
  const path = test.info().outputPath("report.pdf");
  const browser = await chromium.launch({ ...CHROMIUM, env: fontlessEnvironment() });
  try {
    const page = await browser.newPage();
    await page.setContent(html, { waitUntil: "load", timeout: 0 });
    await page.pdf({ path, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
  const poppler = (tool, ...args) => execFileSync(tool, args, { encoding: "utf8", maxBuffer: 2 ** 26 });
  return {
    /** Each page's lines, with runs of spaces made one. */
    pages: poppler("pdftotext", "-layout", path, "-")
      .split("\f")
      .slice(0, -1)
      .map((page) => page.split("\n").map((line) => line.trim().replace(/\s+/g, " "))),
    /** Those embedded as subsets, which carry a tag before their name. */
    fonts: [...new Set(poppler("pdffonts", path).match(/(?<=^[A-Z]{6}\+)\S+/gm))].sort(),
    paper: poppler("pdfinfo", path).match(/Page size:.*\((.*)\)/)?.[1],
  };
}
