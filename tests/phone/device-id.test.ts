import { getItemAsync, items, setItemAsync } from "expo-secure-store";
import { copyState, ensureDeviceId } from "@/lib/db/settings";
import { emptyLedger } from "../support/ledger";

jest.unmock("@/lib/device/installation");

beforeEach(() => {
  items.clear();
  return emptyLedger();
});

test("a phone keeps one id, and a new phone that is given its files makes its own", async () => {
  const [old, again] = await Promise.all([ensureDeviceId(), ensureDeviceId()]);
  expect(again).toBe(old);
  items.clear();
  const fresh = await ensureDeviceId();
  expect(fresh).not.toBe(old);
  expect(await ensureDeviceId()).toBe(fresh);
});

test("an id from release 1 is replaced, since nothing says which phone made it", async () => {
  await copyState.save({ deviceId: "release-1" });
  expect(await ensureDeviceId()).not.toBe("release-1");
});

test("a keystore that fails neither stops a copy nor changes the id", async () => {
  setItemAsync.mockRejectedValueOnce(new Error("Keystore is broken"));
  expect(await ensureDeviceId()).toMatch(/^[\da-f-]{36}$/);
  const id = await ensureDeviceId();
  getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed"));
  expect([await ensureDeviceId(), await ensureDeviceId()]).toEqual([id, id]);
});
