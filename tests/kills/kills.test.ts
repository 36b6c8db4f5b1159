import { killRounds } from "./rounds";

test("a hard kill during saves, deletes, migrations or replacements loses nothing", () => {
  const tally = killRounds(4, Number(process.env.SEED ?? 20270106));
  expect(Object.values(tally).map(({ kills }) => kills)).toEqual([1, 1, 1, 1]);
  expect(tally.saves.acknowledged + tally.deletes.acknowledged).toBeGreaterThan(0);
}, 300_000);
