import { openURL } from "expo-linking";

/** Opens the dialler with the number filled in. The owner places the call. */
export async function dial(number: string): Promise<void> {
  await openURL(`tel:${number}`);
}
