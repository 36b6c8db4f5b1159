import { backUpNow } from "@/lib/backup/schedule";
import { freshPhoneAndDatabase, setUpAndBackUp, health } from "../support/backup";
import { addEntry } from "../support/ledger";

jest.mock("@/constants/backup", () => ({
  ...jest.requireActual("@/constants/backup"),
  MAX_BACKUP_BYTES: 1500,
  MAX_BACKUP_ENTRIES: 2,
}));

test.each([
  ["entries", ["", ""], ""],
  ["bytes, not characters", ["a".repeat(300)], "ক".repeat(300)],
])("a ledger past the limit in %s is refused before it is sent", async (_, notes, lastNote) => {
  const firebase = await freshPhoneAndDatabase();
  for (const note of notes) await addEntry({ note });
  await setUpAndBackUp();
  await addEntry({ note: lastNote });
  await backUpNow();
  expect(await health()).toMatchObject({
    status: "failed",
    backupProblem: { key: "backup.problem.tooLarge" },
  });
  expect(firebase.uploads).toBe(1);
});
