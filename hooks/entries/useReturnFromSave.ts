import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useSavedEntry, type SavedEntry } from "@/store/saved-entry";

/** When this screen is next in front, hands over the last entry that `matters` accepted as it was saved. */
export function useReturnFromSave(
  matters: (entry: SavedEntry) => boolean,
  onReturn: (entry: SavedEntry) => void,
): void {
  const navigation = useNavigation();
  const accepts = useEffectEvent(matters);
  const handOver = useEffectEvent(onReturn);

  useEffect(() => {
    let saved: SavedEntry | null = null;
    const stopSaves = useSavedEntry.subscribe(({ entry }) => {
      if (entry && accepts(entry)) saved = entry;
    });
    const stopFocus = navigation.addListener("focus", () => {
      if (saved) handOver(saved);
      saved = null;
    });
    return () => {
      stopSaves();
      stopFocus();
    };
  }, [navigation]);
}
