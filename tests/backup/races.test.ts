import { anotherPhone, shareDatabase } from "../support/backup";
import { CHANGES, RECORD } from "../support/firebase";

const [old, fresh, third] = [anotherPhone(), anotherPhone(), anotherPhone()];
const OTHER_PHONE = { status: "failed", backupProblem: { key: "backup.problem.otherPhone" } };

let firebase;

async function bothHold100(saveData = false) {
  firebase = await shareDatabase(old, fresh, third);
  await old.addEntry({ amount: 100 });
  await old.setUpAndBackUp();
  await old.dataSaving.save({ saveData });
  await old.backUpNow("needed");
  await fresh.restoreBackup();
}

async function backedUp() {
  await third.restoreBackup();
  return third.amounts();
}

test.each([
  ["the old phone's snapshot", false, old, fresh, RECORD],
  ["the new phone's snapshot", false, fresh, old, RECORD],
  ["the old phone's changes", true, old, fresh, CHANGES],
  ["a snapshot, behind the other phone's changes", true, fresh, old, RECORD],
  ["the closing of those changes", true, fresh, old, CHANGES],
])("a late write of %s is refused, and Keep both loses nothing", async (_, saveData, slow, quick, path) => {
  await bothHold100(saveData);
  await slow.addEntry({ amount: 300 });
  const upload = slow.backUpIfDue("leaving");
  const land = await firebase.delayWrite(path);
  await quick.addEntry({ amount: 5000 });
  await quick.backUpIfDue("leaving");
  land();
  await upload;
  expect(await backedUp()).toEqual([100, 5000]);
  expect([await slow.health(), await quick.health()]).toMatchObject([OTHER_PHONE, { status: "ok" }]);

  await slow.joinBackup();
  await slow.backUpNow("needed");
  expect([await backedUp(), (await slow.health()).status]).toEqual([[100, 300, 5000], "ok"]);
});

test("of two phones that set up at once, the later does not overwrite the first", async () => {
  firebase = await shareDatabase(old, fresh, third);
  const upload = old.setUpAndBackUp();
  const land = await firebase.delayWrite();
  await fresh.addEntry({ amount: 5000 });
  await fresh.setUpAndBackUp();
  land();
  await upload;
  expect([await backedUp(), await old.health()]).toMatchObject([[5000], OTHER_PHONE]);
});

test("our own upload that timed out, and lands within the next, is not another phone's", async () => {
  await bothHold100();
  const before = firebase.get(RECORD);
  await old.addEntry({ amount: 200 });
  firebase.losesAnswers = true;
  await old.backUpNow();
  firebase.losesAnswers = false;
  const straggler = firebase.get(RECORD);
  firebase.set(RECORD, before);

  await old.addEntry({ amount: 300 });
  const upload = old.backUpNow();
  const land = await firebase.delayWrite();
  firebase.set(RECORD, straggler);
  land();
  await upload;
  expect([await backedUp(), (await old.health()).status]).toEqual([[100, 200, 300], "ok"]);
});

describe.each(["before", "after"])("a connection that fails %s the database has acted", (when) => {
  test.each([
    ["a snapshot", false, old],
    ["changes", true, old],
    ["a snapshot over another phone's", true, fresh],
  ])("at each request of sending %s is pending, and the next run mends it", async (_, saveData, phone) => {
    let failing = 1;
    for (; ; failing += 1) {
      await bothHold100(saveData);
      await phone.addEntry({ amount: 200 });
      let count = 0;
      firebase.cutsOff = () => (++count === failing ? when : null);
      await phone.backUpIfDue("leaving");
      if (count < failing) break;
      expect((await phone.health()).status).toBe("pending");
      expect(await backedUp()).toContain(100);

      await phone.addEntry({ amount: 300 });
      await phone.backUpIfDue("leaving");
      expect([(await phone.health()).status, await backedUp()]).toEqual(["ok", [100, 200, 300]]);
    }
    expect(failing).toBeGreaterThan(5);
  });
});

test("where no tag can be read, backup goes on without downloading the record, and still sees another phone", async () => {
  firebase = await shareDatabase(old, fresh, third);
  firebase.showsTags = false;
  await old.setUpAndBackUp();
  await fresh.restoreBackup();
  await old.addEntry({ amount: 200 });
  firebase.requests = [];
  await old.backUpNow();
  expect(firebase.requests.filter(({ path }) => path === RECORD)).toMatchObject([{ method: "PUT" }]);
  await fresh.backUpNow();
  expect([await backedUp(), await fresh.health()]).toMatchObject([[200], OTHER_PHONE]);
});
