import { newId } from "./ids";
import { keystore } from "./keystore";

const ITEM = "installation";

/** Stays behind in the keystore when the system carries the app's files to a new phone. */
export async function installationId(): Promise<string | null> {
  const stored = await keystore.get(ITEM);
  if (stored !== null) return stored;
  const made = newId();
  await keystore.set(ITEM, made);
  return made;
}
