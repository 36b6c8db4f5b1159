import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Button, Field, View } from "@/components/ui";
import { readNoteCount } from "@/hooks/counts/drawer-input";
import type { DrawerForm } from "@/hooks/counts/useDrawerForm";
import { useLocale } from "@/hooks/shell/useLocale";
import { banknoteValues } from "@/lib/ledger/banknotes";
import { showMoney } from "@/lib/ledger/money";

/** A field for each note and coin. Their worth fills the total. */
export function BanknoteFields({ form }: { form: DrawerForm }): ReactElement | null {
  const { t, currencySymbol, ...style } = useLocale();
  const typed = useWatch({ control: form.control, name: "banknotes" });
  const [open, setOpen] = useState(false);
  const values = banknoteValues(currencySymbol);
  if (values.length === 0) return null;
  if (!open && Object.keys(typed).length === 0) {
    return (
      <Button
        small
        variant="tinted"
        icon="payments"
        label={t("drawer.byNote")}
        onPress={() => setOpen(true)}
        testID="count-by-note"
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {values.map((value) => (
        <View key={value} className="min-w-[30%] flex-1">
          <Field
            label={`${showMoney(value, { ...style, currencySymbol })} ×`}
            value={typed[value] ?? ""}
            onChangeText={(text) => form.countBanknotes({ ...typed, [value]: text })}
            inputMode="numeric"
            autoComplete="off"
            error={Number.isNaN(readNoteCount(typed[value] ?? "")) ? t("drawer.wholeNumber") : undefined}
            testID={`banknote-${value / 100}`}
          />
        </View>
      ))}
    </View>
  );
}
