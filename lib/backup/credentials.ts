import { saltedHash, sha256 } from "@/lib/device/digest";
import { keystore } from "@/lib/device/keystore";
import { Refusal } from "@/lib/ledger/refusal";
import type { Access } from "./forms";

/** A record in a database, and the right to reach it. `secret` is empty where the rules need none. */
export interface Place {
  url: string;
  key: string;
  secret: string;
}

export interface Credentials extends Place {
  /** Also in the settings. Its random salt pairs the two, so what another setup left behind is never used. */
  pinHash: string;
}

const ITEM = "backup-credentials";

export async function recordKey(origin: string, pin: string): Promise<string> {
  return sha256(pin + (await sha256(origin)));
}

/** Another record of the same backup. Its key is as long as any, so the same rules admit it. */
export async function placeBeside(place: Place, name: string): Promise<Place> {
  return { ...place, key: await sha256(place.key + name) };
}

export async function credentialsFor({ url, pin, secret }: Access): Promise<Credentials> {
  return { url, secret, key: await recordKey(url, pin), pinHash: await saltedHash(pin) };
}

export async function storeCredentials(credentials: Credentials): Promise<void> {
  await keystore.set(ITEM, JSON.stringify(credentials)).catch(() => {
    throw new Refusal("backup.problem.keystore");
  });
}

export async function loadCredentials(pinHash: string | null): Promise<Credentials> {
  const stored = await keystore
    .get(ITEM)
    .then((text) => JSON.parse(text ?? "null") as Credentials | null)
    .catch(() => null);
  if (stored?.pinHash !== pinHash) throw new Refusal("backup.problem.credentialsLost");
  return stored;
}

export function forgetCredentials(): Promise<void> {
  return keystore.remove(ITEM);
}
