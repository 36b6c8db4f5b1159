import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { newId } from "@/lib/device/ids";

/** In lower-case hex. */
export function sha256(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}

/** "salt:hash". Without a salt, it takes a new one. */
export async function saltedHash(secret: string, salt = newId()): Promise<string> {
  return `${salt}:${await sha256(secret + salt)}`;
}

export async function matchesHash(secret: string, hash: string): Promise<boolean> {
  return (await saltedHash(secret, hash.split(":")[0])) === hash;
}
