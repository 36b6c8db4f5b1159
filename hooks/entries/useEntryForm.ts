import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { createFormControl, useForm, type Control } from "react-hook-form";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving } from "@/hooks/forms/useSaving";
import { useStack, type StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { deleteEntry, rehearseEntry, restoreEntry, saveEntry } from "@/lib/db/entries";
import { lightTap, warmHaptics } from "@/lib/device/haptics";
import { newId } from "@/lib/device/ids";
import { entryForm, type EntryInput } from "@/lib/ledger/forms";
import { plainAmount } from "@/lib/ledger/money";
import type { Entry, EntryFields, PartyAccount } from "@/lib/ledger/types";
import { absorbSecondTap, announce, offerUndo } from "@/store/feedback";
import { useSavedEntry } from "@/store/saved-entry";
import { useEntryParty } from "./entry-context";

export type EntryControl = Control<EntryInput, unknown, Omit<EntryFields, "partyId">>;

export interface EntryForm {
  control: EntryControl;
  partyId: string | null;
  party: PartyAccount | undefined;
  busy: boolean;
  problem: string | undefined;
  pickParty(): void;
  clearParty(): void;
  save(): void;
  saveAndAdd(): void;
  repeat(): void;
  remove(): void;
}

/** Loads and runs the form's libraries, so that its first opening and save need not. */
export function warmEntryForm(): void {
  createFormControl();
  newId();
  warmHaptics();
  entryForm("").safeParse({ amount: "1", direction: "out", occurredAt: 0, note: "" });
}

export function useEntryForm(
  stored: Entry | undefined,
  { draft, pickedPartyId }: StackRoutes["EntryForm"],
): EntryForm {
  const { t, money, currencySymbol } = useLocale();
  const navigation = useStack();
  const start = stored ?? draft ?? {};
  const [sitting, setSitting] = useState(() => ({
    id: stored?.id ?? newId(),
    partyId: start.partyId ?? null,
    saves: 0,
  }));
  const [defaultValues] = useState<EntryInput>(() => ({
    amount: start.amount ? plainAmount(start.amount) : "",
    direction: start.direction ?? "out",
    occurredAt: start.occurredAt ?? Date.now(),
    note: start.note ?? "",
  }));
  const rules = entryForm(currencySymbol);
  const form = useForm({ defaultValues, resolver: zodResolver(rules) });
  const { dirtyFields, isDirty } = form.formState;

  const partyId = pickedPartyId === undefined ? sitting.partyId : pickedPartyId;
  const party = useEntryParty(partyId, sitting.saves);
  useEffect(() => rehearseEntry(partyId, defaultValues.occurredAt), [partyId, defaultValues]);
  const typed = stored
    ? isDirty || partyId !== stored.partyId
    : Boolean(dirtyFields.amount || dirtyFields.note);
  const leave = useLeaveGuard(typed);
  const { run, busy, problem } = useSaving();

  function submit(then: (entry: EntryFields) => Promise<void> | void): void {
    run(async () => {
      const { data: fields } = rules.safeParse(form.getValues());
      // handleSubmit shows the causes. It draws every field again, so a sound entry goes without it.
      if (!fields) return form.handleSubmit(() => undefined)();
      const entry = { ...fields, partyId };
      await saveEntry(sitting.id, entry);
      lightTap();
      useSavedEntry.setState({ entry: { ...entry, id: sitting.id, isNew: !stored } });
      await then(entry);
    });
  }

  function startNext({ amount, direction, occurredAt }: EntryFields): void {
    announce({ message: t("entries.saved", { amount: money(amount) }) });
    setSitting({ id: newId(), partyId, saves: sitting.saves + 1 });
    absorbSecondTap();
    form.reset({ amount: "", note: "", direction, occurredAt }, { keepFieldsRef: true });
    form.setFocus("amount");
  }

  return {
    control: form.control,
    partyId,
    party,
    busy,
    problem,
    pickParty: () => navigation.navigate("PartyPicker"),
    clearParty: () => navigation.setParams({ pickedPartyId: null }),
    save: () => submit(() => leave()),
    saveAndAdd: () => submit(startNext),
    repeat() {
      if (!stored) return;
      const { direction, amount, note } = stored;
      navigation.replace("EntryForm", { draft: { partyId: stored.partyId, direction, amount, note } });
    },
    remove: () =>
      run(async () => {
        if (!stored) return;
        await deleteEntry(stored.id);
        await leave();
        offerUndo(t("entries.deleted", { amount: money(stored.amount) }), () => restoreEntry(stored.id));
      }),
  };
}
