import { tallyMovements } from "@/lib/ledger/flow";
import { dayOf } from "@/lib/ledger/periods";
import { parse } from "papaparse";
import { emptyLedger } from "../support/ledger";
import { APP_LAYOUTS } from "./app-layouts";
import { HAND_LAYOUTS } from "./hand-layouts";
import { balances, bringIn, storedEntries, workbookOf } from "./support";

beforeEach(emptyLedger);

const rowsOf = (text) =>
  parse(text, { delimiter: /\t|;/.exec(text)?.[0] ?? "," }).data.map((cells) =>
    cells.map((cell) => (/^ *-?(0|[1-9]\d*)(\.\d+)? *$/.test(cell) ? Number(cell) : cell || null)),
  );

const FORMS = {
  text: (text) => text,
  "UTF-16 text": (text) => Buffer.from(`\ufeff${text.replaceAll("\n", "\r\n")}\r\n`, "utf16le"),
  ".xlsx": (text) => workbookOf({ Sheet1: rowsOf(text) }),
  ".xls": (text) => workbookOf({ Sheet1: rowsOf(text) }, "xls"),
};

describe.each(Object.entries({ ...APP_LAYOUTS, ...HAND_LAYOUTS }))(
  "%s",
  (title, { text, answers, ...expected }) => {
    const forms = Object.entries(FORMS).slice(0, title === "lines from a chat" ? 2 : 4);

    test.each(forms)("as %s", async (_, save) => {
      const { plan, asked } = await bringIn(save(text), answers);
      const entries = await storedEntries();
      const { totalIn, totalOut } = tallyMovements(entries);
      expect({
        asks: asked,
        balances: await balances(),
        flow: [entries.length, totalIn / 100, totalOut / 100],
        agrees: plan.checks.map((check) => (check.stated === check.ours ? check.kind : check)).sort(),
        faults: plan.leftOut.slice(0, plan.faultCount),
        firstDay: expected.firstDay && dayOf(entries[0]?.occurredAt ?? 0),
      }).toEqual({ asks: [], balances: [], flow: [0, 0, 0], agrees: [], faults: [], ...expected });
    });
  },
);
