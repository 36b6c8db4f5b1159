import { getItemAsync, items } from "expo-secure-store";
import { turnBackupOff, turnBackupOn } from "@/lib/backup/configure";
import { credentialsFor } from "@/lib/backup/credentials";
import { backUpIfDue, backUpNow } from "@/lib/backup/schedule";
import { holdBackup } from "@/lib/backup/state";
import { apply } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { ACCESS, freshPhoneAndDatabase, health, reinstall, setUpAndBackUp } from "../support/backup";
import { RECORD, RULES, SECRET } from "../support/firebase";
import { addEntry } from "../support/ledger";

let firebase;
beforeEach(async () => {
  firebase = await freshPhoneAndDatabase();
  await addEntry();
  await setUpAndBackUp();
});

function onceDuringWrite(action) {
  firebase.duringWrite = async () => {
    firebase.duringWrite = async () => {};
    await action();
  };
}

async function expectStopped(problem) {
  const before = firebase.get(RECORD);
  await addEntry();
  await backUpIfDue("leaving");
  await backUpNow();
  expect(await health()).toMatchObject({
    status: "failed",
    backupProblem: { key: `backup.problem.${problem}` },
  });
  expect(firebase.get(RECORD)).toEqual(before);
}

test("a fresh install does not overwrite a backup that it was not told to replace", async () => {
  await reinstall();
  await turnBackupOn(await credentialsFor(ACCESS), null);
  await expectStopped("otherPhone");
});

test("an old phone does not overwrite what a new one wrote", async () => {
  firebase.set(`${RECORD}/deviceId`, "the-new-phone");
  await expectStopped("otherPhone");
});

test("a phone whose storage was rolled back does not overwrite its own later backup", async () => {
  firebase.set(`${RECORD}/exportedAt`, "2199-01-01T00:00:00.000Z");
  await expectStopped("otherPhone");
});

test("a database opened to strangers after setup is sent nothing more", async () => {
  firebase.rules = RULES.testMode;
  await expectStopped("public");
});

test("a record that was deleted from the database is written again", async () => {
  firebase.set(RECORD, null);
  await backUpNow();
  expect(firebase.get(RECORD).entries).toHaveLength(1);
});

test("a PUT that was kept but never answered is not mistaken for another phone's", async () => {
  firebase.losesAnswers = true;
  for (const count of [2, 3]) {
    await addEntry();
    await backUpNow();
    expect(firebase.get(RECORD).entries).toHaveLength(count);
    expect(await health()).toMatchObject({ status: "pending", dirty: true });
  }
  firebase.losesAnswers = false;
  await backUpIfDue("leaving");
  expect([(await health()).status, firebase.uploads]).toEqual(["ok", 3]);
});

test("an entry saves during an upload, and is not marked as backed up", async () => {
  onceDuringWrite(addEntry);
  await backUpNow();
  expect(firebase.get(RECORD).entries).toHaveLength(1);
  expect(await health()).toMatchObject({ status: "pending", dirty: true });
  await backUpIfDue("leaving");
  expect(firebase.get(RECORD).entries).toHaveLength(2);
});

test("a ledger swapped during an upload stays held once that upload ends", async () => {
  onceDuringWrite(() => apply(holdBackup));
  await backUpNow();
  await expectStopped("held");
});

test("backup turned off during an upload stays off, and leaves nothing in the keystore", async () => {
  const { lastBackupAt } = await health();
  onceDuringWrite(turnBackupOff);
  await backUpNow();
  expect(await health()).toMatchObject({ status: "off", lastBackupAt });
  expect(items.size).toBe(0);
});

test("an upload to the old PIN does not count as a backup under a new one", async () => {
  onceDuringWrite(async () => turnBackupOn(await credentialsFor({ ...ACCESS, pin: "654321" }), null));
  await backUpNow();
  expect(await health()).toMatchObject({ status: "pending", lastBackupAt: null });
});

test("a keystore that lost the credentials stops the backup, and says so", async () => {
  items.clear();
  await expectStopped("credentialsLost");
});

test("credentials that another setup left in the keystore are not used", async () => {
  const [[name, leftOver]] = items;
  await turnBackupOn(await credentialsFor({ ...ACCESS, pin: "654321" }), null);
  items.set(name, leftOver);
  await expectStopped("credentialsLost");
});

test("a keystore that is locked for a while costs one try", async () => {
  getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed."));
  await backUpNow();
  expect((await health()).status).toBe("failed");
  await backUpNow();
  expect((await health()).status).toBe("ok");
});

test("the key and secret are in neither the snapshot nor SQLite, and the PIN is nowhere", async () => {
  const pin = "70918273";
  await setUpAndBackUp({ ...ACCESS, pin });
  const { key, pinHash } = JSON.parse([...items.values()][0]);
  firebase.offline = true;
  await backUpNow();

  const remote = JSON.stringify(firebase.get(`backups/${key}`));
  const local = JSON.stringify(await read((sql) => sql.all("SELECT * FROM settings")));
  expect(remote).toContain("exportedAt");
  for (const hidden of [pin, key, SECRET]) expect(remote + local).not.toContain(hidden);
  expect(remote).not.toContain(pinHash);
  expect([...items.values()].join()).not.toContain(pin);
});
