import type { ReactElement } from "react";
import { Button, Prompt, View } from "@/components/ui";
import type { Choose } from "@/hooks/sheets/useImport";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Changeable } from "./import-words";
import { NameAnswer } from "./NameAnswer";
import { TickRow } from "./TickRow";

interface ChangeDialogProps {
  changing: Changeable;
  choose: Choose;
  onClose(): void;
}

export function ChangeDialog({ changing, choose, onClose }: ChangeDialogProps): ReactElement {
  const { t } = useLocale();
  const { key, title, options, chosen, takesName } = changing;

  function answer(value: string): void {
    onClose();
    if (value !== chosen) choose(key, value);
  }

  return (
    <Prompt
      title={title}
      onDismiss={onClose}
      buttons={<Button variant="plain" label={t("common.cancel")} onPress={onClose} testID="cancel" />}
    >
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label }) => (
          <TickRow
            key={value}
            single
            label={label}
            ticked={value === chosen}
            onPress={() => answer(value)}
            testID="import-option"
          />
        ))}
      </View>
      {takesName && <NameAnswer onAnswer={answer} />}
    </Prompt>
  );
}
