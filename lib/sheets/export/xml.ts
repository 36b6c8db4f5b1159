import escape from "escape-html";
import { plainAmount } from "@/lib/ledger/money";
import type { Instant, Minor } from "@/lib/ledger/types";
import { serialOf } from "../cells/serials";
import { columnLetters } from "../files/table";

// The few parts that an .xlsx needs. SheetJS writes a workbook only whole and in memory, which a large book does not fit.

/** No cell is ever a formula, whatever its text begins with. */
export type OutCell =
  | string
  | number
  | { bold: string }
  | { money: Minor; strong?: boolean }
  | { at: Instant; shows: "day" | "month" | "moment" };

export interface SheetLook {
  name: string;
  /** In characters. */
  widths: number[];
  /** How many rows stay in view. */
  frozenRows: number;
}

const MAIN = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const PACKAGE = "http://schemas.openxmlformats.org/package/2006";
const RELATION = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

const OWN_FORMATS = { 164: "d mmm yyyy", 165: "mmmm yyyy", 166: "d mmm yyyy hh:mm" };
/** A number format and a font each. Format 49 is Text, which stays text when the cell is edited; 4 is #,##0.00. */
const STYLES = {
  plain: [0, 0],
  text: [49, 0],
  bold: [49, 1],
  money: [4, 0],
  strong: [4, 1],
  day: [164, 0],
  month: [165, 0],
  moment: [166, 0],
};
const STYLE_NAMES = Object.keys(STYLES);

/** XML has no form for control characters, so a workbook writes them as _x000B_, and must shield text that looks so. */
function textXml(text: string): string {
  const coded = (character: string): string =>
    `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;
  return escape(text).replace(/[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4}_)/gi, coded);
}

function cellXml(cell: OutCell, place: string): string {
  const start = (style: keyof typeof STYLES): string => `<c r="${place}" s="${STYLE_NAMES.indexOf(style)}"`;
  if (cell === "") return "";
  if (typeof cell === "number") return `${start("plain")}><v>${cell}</v></c>`;
  if (typeof cell === "string" || "bold" in cell) {
    const [style, text] =
      typeof cell === "string" ? (["text", cell] as const) : (["bold", cell.bold] as const);
    return `${start(style)} t="inlineStr"><is><t xml:space="preserve">${textXml(text)}</t></is></c>`;
  }
  if ("money" in cell)
    return `${start(cell.strong ? "strong" : "money")}><v>${cell.money < 0 ? "-" : ""}${plainAmount(cell.money)}</v></c>`;
  const serial = serialOf(cell.at);
  return `${start(cell.shows)}><v>${cell.shows === "moment" ? serial : Math.floor(serial)}</v></c>`;
}

export function rowXml(cells: OutCell[], number: number): string {
  return `<row r="${number}">${cells.map((cell, index) => cellXml(cell, columnLetters(index) + number)).join("")}</row>`;
}

export function sheetStart({ widths, frozenRows }: SheetLook): string {
  const pane = `<pane ySplit="${frozenRows}" topLeftCell="A${frozenRows + 1}" activePane="bottomLeft" state="frozen"/>`;
  const columns = widths.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `${PROLOGUE}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">${frozenRows > 0 ? pane : ""}</sheetView></sheetViews><cols>${columns.join("")}</cols><sheetData>`;
}

export const SHEET_END = "</sheetData></worksheet>";

export const sheetPath = (number: number): string => `xl/worksheets/sheet${number}.xml`;

function relations(targets: [kind: string, path: string][]): string {
  const lines = targets.map(
    ([kind, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATION}/${kind}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE}/relationships">${lines.join("")}</Relationships>`;
}

function styles(): string {
  const listed = (tag: string, items: string[]): string =>
    `<${tag} count="${items.length}">${items.join("")}</${tag}>`;
  return [
    `<styleSheet xmlns="${MAIN}">`,
    listed(
      "numFmts",
      Object.entries(OWN_FORMATS).map(([id, code]) => `<numFmt numFmtId="${id}" formatCode="${code}"/>`),
    ),
    listed(
      "fonts",
      ["", "<b/>"].map((weight) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`),
    ),
    listed(
      "fills",
      ["none", "gray125"].map((pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`),
    ),
    listed("borders", ["<border><left/><right/><top/><bottom/><diagonal/></border>"]),
    listed("cellStyleXfs", ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    listed(
      "cellXfs",
      Object.values(STYLES).map(
        ([format, font]) =>
          `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`,
      ),
    ),
    listed("cellStyles", ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    "</styleSheet>",
  ].join("");
}

/** All the parts but the sheets themselves. */
export function frameParts(names: string[]): [path: string, xml: string][] {
  const each = (line: (number: number, name: string) => string): string =>
    names.map((name, index) => line(index + 1, name)).join("");
  const parts = {
    "[Content_Types].xml": [
      `<Types xmlns="${PACKAGE}/content-types">`,
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
      '<Default Extension="xml" ContentType="application/xml"/>',
      `<Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/>`,
      `<Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/>`,
      each((number) => `<Override PartName="/${sheetPath(number)}" ContentType="${TYPE}.worksheet+xml"/>`),
      "</Types>",
    ].join(""),
    "_rels/.rels": relations([["officeDocument", "xl/workbook.xml"]]),
    "xl/workbook.xml": `<workbook xmlns="${MAIN}" xmlns:r="${RELATION}"><bookViews><workbookView/></bookViews><sheets>${each(
      (number, name) => `<sheet name="${escape(name)}" sheetId="${number}" r:id="rId${number}"/>`,
    )}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": relations([
      ...names.map((_, index): [string, string] => ["worksheet", sheetPath(index + 1).replace("xl/", "")]),
      ["styles", "styles.xml"],
    ]),
    "xl/styles.xml": styles(),
  };
  return Object.entries(parts).map(([path, xml]) => [path, PROLOGUE + xml]);
}
