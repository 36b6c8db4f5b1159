import { SIDE_NAMES } from "../cells/sides";
import { bestOf } from "../collections";
import { hasRole, withRole } from "./columns";
import type { Layout } from "./layout";
import type { Role } from "./roles";

const MOVING: Role[] = ["amount", ...SIDE_NAMES];
const STANDING: Role[] = ["balance", "opening", "receivable", "payable", "advance"];

export const sheetKey = (sheet: number): string => `sheet:${sheet}`;

const namesOf = ({ columns, owner }: Layout): string[] =>
  [owner ?? [], ...withRole(columns, "name", "code").map(({ cells }) => cells)]
    .flat()
    .map((name) => String(name).toLowerCase());

function shareNames(one: Layout, other: Layout): boolean {
  if (one.type && other.type && one.type !== other.type) return false;
  const names = new Set(namesOf(one));
  return namesOf(other).some((name) => names.has(name));
}

function worthOf({ kind, columns, part }: Layout): number {
  if (kind === "unknown" || part.sample.length === 0) return 0;
  const hasMoney = withRole(columns, ...MOVING, ...STANDING).some(({ heading }) => heading);
  const isNamed = withRole(columns, "name", "code").some(({ heading }) => heading);
  return (
    1 +
    4 * Number(hasMoney) +
    3 * Number(isNamed) +
    2 * Number(kind === "entries" && hasRole(columns, "date"))
  );
}

const shapeOf = ({ columns }: Layout): string =>
  withRole(columns, "date", "name", "note", "side", ...MOVING)
    .map(({ heading }) => heading)
    .join();

/**
 * The sheets to read: the best one, and those that continue it, such as other months, or suppliers after customers.
 * One that may tell the same dealings in another shape is left for the owner to add.
 */
export function likelySheets(sheets: Layout[][]): boolean[] {
  const mains = sheets.flatMap((layouts) => bestOf(layouts, worthOf) ?? []);
  const best = bestOf(mains, worthOf);
  const dated = mains.filter(
    (layout) => layout.kind === "entries" && hasRole(layout.columns, "date") && worthOf(layout) > 4,
  );
  const leading = bestOf(dated, worthOf);
  const chosen = best ? [best] : [];
  for (const layout of mains) {
    if (layout === best) continue;
    const isCopy = chosen.some(
      ({ part, owner }) => part.table.blocks[0] === layout.part.table.blocks[0] && owner === layout.owner,
    );
    const isOtherSide = layout.type && leading?.type && layout.type !== leading.type;
    const continues =
      leading && dated.includes(layout) && (isOtherSide || shapeOf(layout) === shapeOf(leading));
    const listsOthers =
      layout.kind === "parties" &&
      worthOf(layout) > 3 &&
      (layout.type !== undefined || hasRole(layout.columns, "phone", "type", ...STANDING)) &&
      !chosen.some((other) => other.kind === "parties" && shareNames(other, layout));
    if (layout.own || (!isCopy && (continues || listsOthers))) chosen.push(layout);
  }
  return mains.map((layout) => chosen.includes(layout));
}
