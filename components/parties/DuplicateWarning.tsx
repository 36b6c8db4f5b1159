import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner, Button, Notice, useKeyboardOpen, View } from "@/components/ui";
import { useNamesakes } from "@/hooks/parties/useNamesakes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useIsLocked } from "@/store/lock";
import { PartyRow } from "./PartyRow";

interface DuplicateWarningProps {
  name: string;
  phone: string;
  /** The party in the form. */
  exceptId: string;
  onOpen(partyId: string): void;
  /** Absent for a new party, which has nothing to merge. */
  onMerge?(intoId: string): void;
}

const NO_WORDS: string[] = [];

/** The keyboard can hide the warning, so meanwhile its gist lies over the form's title. */
function OverTitle({ name }: { name: string }): ReactElement | null {
  const { t } = useLocale();
  const { top } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const inFront = useIsFocused();
  // A portal lies over the lock too, whose PIN brings up the keyboard.
  const locked = useIsLocked();
  if (!keyboardOpen || !inFront || locked) return null;
  return (
    <Portal>
      <View className="absolute left-14 right-2 mt-1.5" style={{ top }} role="status">
        <Banner
          title={t("phone.namesake.title")}
          detail={name}
          actions={[
            { label: t("phone.namesake.see"), onPress: () => Keyboard.dismiss(), testID: "see-duplicate" },
          ]}
          testID="duplicate-banner"
        />
      </View>
    </Portal>
  );
}

/** It only warns: two people can share a name, and a family one phone. */
export function DuplicateWarning({
  name,
  phone,
  exceptId,
  onOpen,
  onMerge,
}: DuplicateWarningProps): ReactElement | null {
  const { t } = useLocale();
  const namesakes = useNamesakes(name, phone, exceptId);
  if (!namesakes[0]) return null;
  return (
    <Notice
      tone="warn"
      message={t(`dashboard.duplicate.${namesakes[0].likeness}`)}
      testID="duplicate-warning"
    >
      {namesakes.map((party) => (
        <PartyRow
          key={party.id}
          party={party}
          words={NO_WORDS}
          showsType
          onChoose={({ id }) => onOpen(id)}
          testID="duplicate-party"
        >
          {onMerge && (
            <Button
              small
              variant="plain"
              label={t("tidy.merge.confirm")}
              onPress={() => onMerge(party.id)}
              testID="merge-duplicate"
            />
          )}
        </PartyRow>
      ))}
      <OverTitle name={namesakes[0].name} />
    </Notice>
  );
}
