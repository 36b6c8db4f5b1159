import { registered } from "expo-background-task";
import { getNetworkStateAsync } from "expo-network";
import { keepBoth, restoreAndTurnOn, turnBackupOn } from "@/lib/backup/configure";
import { credentialsFor, forgetCredentials } from "@/lib/backup/credentials";
import { fetchBackup } from "@/lib/backup/download";
import { backUpNow } from "@/lib/backup/schedule";
import { readBackupHealth } from "@/lib/backup/state";
import { read } from "@/lib/db/core";
import { DATABASE_URL, FirebaseStandIn, PIN, SECRET } from "./firebase";
import { connectFirebase } from "./firebase-adapter";
import { emptyLedger } from "./ledger";

export const ACCESS = { url: DATABASE_URL, pin: PIN, secret: SECRET };

export const health = () => read(readBackupHealth);

export const setConnected = (isConnected) => getNetworkStateAsync.mockResolvedValue({ isConnected });

/** An empty ledger, with a new device id, and an empty keystore. */
export async function reinstall() {
  await emptyLedger();
  await forgetCredentials();
  registered.clear();
  setConnected(true);
}

export async function freshPhoneAndDatabase() {
  await reinstall();
  return connectFirebase();
}

export async function setUpAndBackUp(access = ACCESS) {
  await turnBackupOn(await credentialsFor(access), null);
  await backUpNow();
}

async function withBackup(work) {
  const credentials = await credentialsFor(ACCESS);
  const found = await fetchBackup(credentials);
  return work(credentials, found).finally(found.discard);
}

export const restoreBackup = () =>
  withBackup((credentials, found) =>
    restoreAndTurnOn(credentials, found, (alongside) => found.replace(alongside).then(() => true)),
  );

export const joinBackup = () => withBackup(keepBoth);

export const compareBackup = () => withBackup((_, found) => found.compare());

/** Of the live entries, smallest first. */
export async function amounts() {
  const rows = await read((sql) =>
    sql.all("SELECT amount FROM entries WHERE deleted_at IS NULL ORDER BY amount"),
  );
  return rows.map(({ amount }) => amount);
}

const PHONE_MODULES = [
  "@/lib/backup/configure",
  "@/lib/backup/schedule",
  "@/lib/backup/state",
  "@/lib/db/changes",
  "@/lib/db/core",
  "@/lib/db/entries",
  "@/lib/db/parties",
  "@/lib/db/settings",
  "@/lib/device/keystore",
  "@/lib/snapshot/check",
  "@/lib/snapshot/upkeep",
  "../storage/support",
  "./backup",
  "./firebase-adapter",
  "./ledger",
];

/** The app's code loaded afresh, with a ledger and a keystore of its own. */
export function anotherPhone() {
  let phone;
  jest.isolateModules(() => {
    phone = Object.assign({}, ...PHONE_MODULES.map((path) => jest.requireActual(path)));
  });
  // Jest lends it the mocks that are already loaded, the secure store among them.
  const items = new Map();
  Object.assign(phone.keystore, {
    get: async (name) => items.get(name) ?? null,
    set: async (name, value) => void items.set(name, value),
    remove: async (name) => void items.delete(name),
  });
  return phone;
}

/** Reinstalls each, and gives them one empty database. */
export async function shareDatabase(...phones) {
  const firebase = new FirebaseStandIn();
  for (const phone of phones) {
    await phone.reinstall();
    phone.connectFirebase(firebase);
  }
  return firebase;
}
