import type { ReactElement } from "react";
import { Choice, DIRECTION_LOOKS, FormField, IconButton, SaveButtons, Sheet } from "@/components/ui";
import { MAX_LENGTH } from "@/constants/limits";
import { useEntryForm } from "@/hooks/entries/useEntryForm";
import type { StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Entry, WithEdits } from "@/lib/db/entries";
import { movementInWords } from "@/lib/i18n/history-words";
import { useAtCounter } from "@/store/lock";
import { AmountField } from "./AmountField";
import { EntryHistory } from "./EntryHistory";
import { EntryResult } from "./EntryResult";
import { ModeFields } from "./ModeFields";
import { MomentFields } from "./MomentFields";
import { NoteChips } from "./NoteChips";
import { PartyField } from "./PartyField";

interface EntrySheetProps {
  stored: WithEdits<Entry> | undefined;
  params: StackRoutes["EntryForm"];
}

export function EntrySheet({ stored, params }: EntrySheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const atCounter = useAtCounter();
  const form = useEntryForm(stored, params);
  const { control, partyId, party, direction, lastSaved } = form;
  return (
    <Sheet
      title={party ? t(`entries.title.${direction}`, { name: party.name }) : movementInWords(locale, form)}
      subtitle={
        stored
          ? t("entries.edit")
          : lastSaved
            ? t("entries.saved", { amount: locale.money(lastSaved) })
            : undefined
      }
      actions={
        stored && (
          <IconButton icon="content-copy" label={t("entries.repeat")} onPress={form.repeat} testID="repeat" />
        )
      }
      failure={form.failure}
      footer={
        <SaveButtons
          busy={form.busy}
          onSave={form.save}
          onDelete={stored && form.remove}
          onSaveAndAdd={form.saveAndAdd}
        />
      }
    >
      <Choice
        value={direction}
        onChange={form.turn}
        label={t("entries.direction")}
        options={(["out", "in"] as const).map((value) => ({
          value,
          label: movementInWords(locale, { partyId, direction: value }),
          testID: `direction-${value}`,
          ...DIRECTION_LOOKS[value],
        }))}
      />
      <AmountField
        control={control}
        name="amount"
        label={t("entries.amount")}
        main
        onSubmit={form.save}
        testID="amount"
      />
      <ModeFields form={form} stored={stored} />
      {party && <EntryResult control={control} party={party} stored={stored} />}
      {stored && <EntryHistory entry={stored} onGoBack={form.goBackTo} />}
      <FormField
        control={control}
        name="note"
        label={t("entries.note")}
        placeholder={t("entries.noteHint")}
        limit={MAX_LENGTH.entryNote}
        multiline
        capped
        testID="note"
      />
      <NoteChips control={control} partyId={partyId} />
      <PartyField name={party?.name} onPick={form.pickParty} onClear={form.clearParty} />
      {!atCounter && <MomentFields control={control} name="when" />}
    </Sheet>
  );
}
