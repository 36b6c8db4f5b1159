import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

/** Only a hint: a phone can be wrong either way. */
export async function seemsConnected(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}

/** Calls `listener` each time a connection appears, until the returned function is called. */
export function onConnected(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
}
