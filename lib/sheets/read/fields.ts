import { toAsciiDigits } from "@/lib/ledger/digits";
import type { Mode } from "@/lib/ledger/modes";
import { tidyLine } from "@/lib/ledger/text";
import type { PartyType } from "@/lib/ledger/types";
import { looseWordingOf, modeIn, partyTypeIn } from "../cells/words";
import { remembered } from "../collections";
import { isFilled, type Cell } from "../files/table";
import { withRole } from "../layout/columns";
import type { Layout } from "../layout/layout";
import type { Role } from "../layout/roles";
import type { Mention } from "./roster";

export const DITTO = /^(["”〃]|''|,,|-do-|ditto|ঐ)$/i;
const BLANK = /^([-–—_.:=*`]+|n\/a|null|#ERROR)$/i;
/** What billing programs write where there is no party. */
const NOBODY =
  /^\(?(cash( (sales?|customer|a\/c|account|in hand))?|walk[- ]?in( customer)?|none|নগদ|नकद)\)?$/i;

/** Reads the words of a row: all but its dates and figures. */
export interface Fields {
  cell(cells: Cell[], role: Role): Cell;
  mention(cells: Cell[], sectionType: PartyType | undefined): Mention | undefined;
  note(cells: Cell[]): string;
  mode(cells: Cell[]): Mode | undefined;
  /** An unquoted comma, as in 1,250, has moved the row's cells. */
  isShifted(cells: Cell[]): boolean;
  isHeader(cells: Cell[]): boolean;
}

function typeOfCell(cell: Cell): PartyType | undefined {
  return /^[cs]$/i.test(String(cell))
    ? /c/i.test(String(cell))
      ? "customer"
      : "supplier"
    : partyTypeIn(looseWordingOf(cell));
}

/** A spreadsheet may have made a phone into 9876543210.0, or into 9.88E+09, which has lost its digits. */
function phoneOfCell(cell: Cell): string {
  const phone = tidyLine(String(cell)).replace(/^['=]"?|"$|\.0+$/g, "");
  return /\d{3}/.test(toAsciiDigits(phone)) && !/\de\+\d/i.test(phone) ? phone : "";
}

export function fieldsOf({ columns, part, own, kind }: Layout): Fields {
  const indexesOf = remembered((role: Role) => withRole(columns, role).map(({ index }) => index));
  const notes = withRole(columns, "note", "reference").sort(
    (one, other) => Number(one.role > other.role) - Number(one.role < other.role),
  );
  const figures = columns.filter(({ content }) => content === "number" || content === "serial");
  const width = part.table.byCommas && part.titles.length > 0 ? columns.length : Infinity;
  const typeOf = remembered(typeOfCell);
  const phoneOf = remembered((cell: Cell) => (own ? tidyLine(String(cell)) : phoneOfCell(cell)));
  const modeOf = remembered((cell: Cell) => modeIn(looseWordingOf(cell)));
  const nameOf = remembered((text: string) => {
    const name = tidyLine(text);
    return !own && (BLANK.test(name) || (kind === "entries" && NOBODY.test(name))) ? "" : name;
  });
  let above: Mention | undefined;

  function cell(cells: Cell[], role: Role): Cell {
    for (const index of indexesOf(role)) {
      const found = cells[index];
      if (isFilled(found)) return found;
    }
    return "";
  }

  return {
    cell,
    mention(cells, sectionType) {
      const name = nameOf(
        indexesOf("name")
          .map((index) => cells[index] ?? "")
          .join(" "),
      );
      if (!own && name.length <= 5 && DITTO.test(name)) return above;
      const code = nameOf(String(cell(cells, "code")));
      if (name === "" && code === "") return undefined;
      return (above = {
        name,
        code,
        phone: phoneOf(cell(cells, "phone")),
        type: typeOf(cell(cells, "type")) ?? sectionType,
      });
    },
    note(cells) {
      let note = "";
      for (const { index, role } of notes) {
        // A last column of notes may hold commas of its own.
        const text =
          index === width - 1 && cells.length > width
            ? cells.slice(index).filter(isFilled).join(", ")
            : String(cells[index] ?? "");
        if (text === "" || (!own && BLANK.test(text))) continue;
        note += (note && " · ") + (role === "reference" && text[0] !== "#" ? `#${text}` : text);
      }
      return note;
    },
    mode: (cells) => modeOf(cell(cells, "mode")),
    isShifted(cells) {
      if (cells.length <= width) return false;
      const isCut = figures.some(({ index }) =>
        /\d,\d{2,3}(\.\d+)?( ?[dc]r)?$/i.test(toAsciiDigits(`${cells[index]},${cells[index + 1]}`)),
      );
      return isCut || (columns.at(-1)?.role !== "note" && cells.slice(width).some(isFilled));
    },
    isHeader: (cells) =>
      part.titles.length > 0 &&
      cells.filter(isFilled).length >= Math.min(2, part.titles.length) &&
      cells.every((text, index) => !isFilled(text) || ` ${part.titles[index]} `.includes(` ${text} `)),
  };
}
