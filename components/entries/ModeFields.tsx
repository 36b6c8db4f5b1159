import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { Button, Chip, ChipRow, View } from "@/components/ui";
import { useOfferedMode } from "@/hooks/entries/entry-context";
import type { EntryForm } from "@/hooks/entries/useEntryForm";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Entry } from "@/lib/db/entries";
import { chosenMode, MODES, movesMoney, type Mode } from "@/lib/ledger/modes";
import { AmountField } from "./AmountField";

interface ModeChipsProps {
  modes: Mode[];
  value: Mode;
  onChange(mode: Mode): void;
  testID: string;
}

function ModeChips({ modes, value, onChange, testID }: ModeChipsProps): ReactElement[] {
  const { t } = useLocale();
  return modes.map((mode) => (
    <Chip
      key={mode}
      label={t(`entries.mode.${mode}`)}
      selected={mode === value}
      onPress={() => onChange(mode)}
      testID={`${testID}-${mode}`}
    />
  ));
}

/** How the entry was paid and, for a new one on credit, how much of it on the spot. */
export function ModeFields({ form, stored }: { form: EntryForm; stored: Entry | undefined }): ReactElement {
  const { t } = useLocale();
  const { control, partyId, party, direction } = form;
  const chosen = useController({ control, name: "mode" }).field;
  const paidNow = useController({ control, name: "paidNow" }).field;
  const paidBy = useController({ control, name: "paidBy" }).field;
  const offered = useOfferedMode(party, direction);
  const mode = chosenMode({ partyId, mode: chosen.value }) ?? offered;
  const fits = (each: Mode): boolean =>
    movesMoney(each) || (partyId !== null && ["credit", mode, stored?.mode].includes(each));

  function choose(picked: Mode): void {
    chosen.onChange(picked);
    if (picked !== "credit") paidNow.onChange(null);
  }

  return (
    <>
      <View className="-my-1.5">
        <ChipRow label={t("entries.mode.label")}>
          <ModeChips modes={MODES.filter(fits)} value={mode} onChange={choose} testID="mode" />
          {!stored && mode === "credit" && paidNow.value === null && (
            <Button
              small
              variant="plain"
              className="px-1"
              label={t("entries.partPaid")}
              onPress={() => paidNow.onChange("")}
              testID="part-paid"
            />
          )}
        </ChipRow>
      </View>
      {paidNow.value !== null && (
        <AmountField
          control={control}
          name="paidNow"
          label={t("entries.paidNow")}
          autoFocus
          beside={
            <View role="group" aria-label={t("entries.mode.label")} className="flex-row gap-2 pl-2">
              <ModeChips
                modes={MODES.filter(movesMoney)}
                value={paidBy.value}
                onChange={paidBy.onChange}
                testID="paid-by"
              />
            </View>
          }
          onSubmit={form.save}
          testID="paid-now"
        />
      )}
    </>
  );
}
