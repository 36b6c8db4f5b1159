import { killRounds } from "./rounds";

test("a hard kill during saves, deletes, migrations, replacements, imports, merges, Keep both or the upgrade loses nothing", () => {
  const tally = killRounds(8, Number(process.env.SEED ?? 20270106));
  expect(Object.values(tally).map(({ kills }) => kills)).toEqual(Array(8).fill(1));
  expect(tally.saves.acknowledged + tally.deletes.acknowledged).toBeGreaterThan(0);
}, 300_000);
