import fs from "node:fs";
import { installUpgraded, start } from "./on-disk";
import { RAVI } from "./support";

// The phone's journal settings, on real files, with the fault in the system call itself.

/** Runs `job` on a disk that takes `room` writes and flushes, and then refuses `faults` of them. */
async function onFailingDisk(room, faults, job) {
  let calls = 0;
  const spies = ["writeSync", "fsyncSync", "ftruncateSync"].map((name) => {
    const real = fs[name];
    return jest.spyOn(fs, name).mockImplementation((...values) => {
      calls += 1;
      if (calls > room && calls <= room + faults) throw new Error("ENOSPC");
      return real(...values);
    });
  });
  const failure = await job().then(
    () => undefined,
    (failure) => failure,
  );
  spies.forEach((spy) => spy.mockRestore());
  if (failure) expect(failure.key).toMatch(/^storage.failure.(full|unwritable)$/);
  return { acknowledged: !failure, reached: calls > room };
}

const ENTRY = { partyId: RAVI, direction: "out", occurredAt: Date.UTC(2027, 0, 1), note: "" };

beforeEach(installUpgraded);

describe.each([
  ["once", 1],
  ["until space is freed", Infinity],
])("a disk that fails %s", (_, faults) => {
  test("at each write and flush of a save loses none that is acknowledged", async () => {
    let app = start();
    let { balance } = await app.account(RAVI);
    let room = 0;
    for (let reached = true; reached; room += 1) {
      const save = () => app.saveEntry(`entry-${room}`, { ...ENTRY, amount: 1 });
      const outcome = await onFailingDisk(room, faults, save);
      if (!outcome.acknowledged) await save();
      for (const amount of [10, 100, 1000]) await app.addEntry({ ...ENTRY, amount });
      app = start();
      expect((await app.account(RAVI)).balance).toBe((balance += 1111));
      reached = outcome.reached;
    }
    expect(room).toBeGreaterThan(20);
    expect((await app.checkLedger()).verdict).toBe("sound");
  });

  test("at each write and flush of a replacement leaves later saves in the ledger that opens next", async () => {
    let app = start();
    await app.openText(JSON.stringify(app.manyEntries(1)));
    let room = 0;
    for (let reached = true; reached; room += 1) {
      const [other] = await app.earlier();
      ({ reached } = await onFailingDisk(room, faults, () => app.bringBack(other)));
      await app.addEntry({ ...ENTRY, amount: 10 });
      const shown = await app.account(RAVI);
      app = start();
      expect(await app.account(RAVI)).toEqual(shown);
      expect(await app.earlier()).toMatchObject([{ role: "previous", counts: { parties: 2 } }]);
    }
    expect(room).toBeGreaterThan(10);
  });
});
