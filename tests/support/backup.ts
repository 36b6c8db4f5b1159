import { registered } from "expo-background-task";
import { getNetworkStateAsync } from "expo-network";
import { items } from "expo-secure-store";
import { turnBackupOn } from "@/lib/backup/configure";
import { credentialsFor } from "@/lib/backup/credentials";
import { backUpNow } from "@/lib/backup/schedule";
import { readBackupHealth } from "@/lib/backup/state";
import { read } from "@/lib/db/core";
import { DATABASE_URL, PIN, SECRET } from "./firebase";
import { connectFirebase } from "./firebase-adapter";
import { emptyLedger } from "./ledger";

export const ACCESS = { url: DATABASE_URL, pin: PIN, secret: SECRET };

export const health = () => read(readBackupHealth);

export const setConnected = (isConnected) => getNetworkStateAsync.mockResolvedValue({ isConnected });

/** An empty ledger, with a new device id, and an empty keystore. */
export async function reinstall() {
  await emptyLedger();
  items.clear();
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
