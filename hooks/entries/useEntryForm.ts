import { zodResolver } from "@hookform/resolvers/zod";
import { useEffectEvent, useLayoutEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { resumedValues } from "@/hooks/forms/chosen-time";
import { useDraft } from "@/hooks/forms/useDraft";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving, type Saving } from "@/hooks/forms/useSaving";
import { useParty } from "@/hooks/parties/useParty";
import { refreshAllScreens } from "@/hooks/query/client";
import { useStack, type StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { markRecords, putRecords, undoBatch } from "@/lib/db/changes";
import { valuesOf } from "@/lib/db/core";
import { ENTRY_FIELDS, ENTRY_KEEPER, writeTypedEntry, type Entry, type ListedEntry } from "@/lib/db/entries";
import { lightTap } from "@/lib/device/haptics";
import { newId } from "@/lib/device/ids";
import { entryInWords } from "@/lib/i18n/history-words";
import { chosenMode } from "@/lib/ledger/modes";
import type { Direction, Minor } from "@/lib/ledger/types";
import { callNextCustomer } from "@/store/dashboard";
import { ask, offerUndo } from "@/store/feedback";
import { useAtCounter } from "@/store/lock";
import { useSavedEntry } from "@/store/saved-entry";
import { absorbSecondTap } from "@/store/taps";
import { partPayment, restOfSettlement } from "./companion";
import { modeOnOffer, type FormParty } from "./entry-context";
import { entryForm, startingEntry, type EntryControl } from "./entry-input";
import { tellSaved, type SavedEntries } from "./tell-saved";

export interface EntryForm extends Omit<Saving, "run"> {
  control: EntryControl;
  partyId: string | null;
  direction: Direction;
  party: FormParty | undefined;
  /** The amount that "Save and add another" last saved. */
  lastSaved: Minor | undefined;
  turn(direction: Direction): void;
  pickParty(): void;
  clearParty(): void;
  save(): void;
  saveAndAdd(): void;
  repeat(): void;
  /** Asks, and saves the entry as it once was. */
  goBackTo(version: ListedEntry): void;
  remove(): void;
}

const DIRTY = { shouldDirty: true };

export function useEntryForm(stored: Entry | undefined, params: StackRoutes["EntryForm"]): EntryForm {
  const { draft, pickedPartyId, purpose } = params;
  const locale = useLocale();
  const { t, money, currencySymbol } = locale;
  const navigation = useStack();
  const atCounter = useAtCounter();
  const [{ id, companionId }, setIds] = useState(() => ({
    id: stored?.id ?? draft?.id ?? newId(),
    companionId: newId(),
  }));
  const [lastSaved, setLastSaved] = useState<Minor>();
  const [defaultValues] = useState(() => startingEntry(locale.language, stored, params));
  const settling = purpose === "settling" && lastSaved === undefined;
  const rules = entryForm({ currencySymbol, allowZero: settling });
  const form = useForm({ defaultValues, resolver: zodResolver(rules) });
  const { dirtyFields, isDirty } = form.formState;
  const [partyId, newParty, direction] = useWatch({
    control: form.control,
    name: ["partyId", "newParty", "direction"],
  });
  const known = useParty(partyId, { unhurried: true });
  const party =
    newParty && partyId ? { ...newParty, id: partyId, balance: 0, creditLimit: null } : (known ?? undefined);
  const unsaved = draft?.id === id || (stored ? isDirty : Boolean(dirtyFields.amount || dirtyFields.note));
  const { finish, discard } = useDraft(
    form,
    { form: "entry", id, isEdit: stored !== undefined },
    { unsaved, resumed: draft && (atCounter ? draft.values : resumedValues(draft)) },
  );
  const leave = useLeaveGuard(unsaved, discard);
  const { run, ...saving } = useSaving();

  function setParty(chosen: string | null): void {
    form.setValue("partyId", chosen, DIRTY);
    form.setValue("newParty", null);
    if (chosen === null) form.setValue("paidNow", null);
  }

  const takePicked = useEffectEvent(setParty);
  useLayoutEffect(() => {
    if (pickedPartyId === undefined) return;
    takePicked(pickedPartyId);
    navigation.setParams({ pickedPartyId: undefined });
  }, [pickedPartyId, navigation]);

  function submit(then: (saved: SavedEntries) => Promise<unknown>): void {
    run(async () => {
      const { data: checked } = rules.safeParse(form.getValues());
      // handleSubmit shows the causes. It draws every field again, so a sound entry goes without it.
      if (!checked) return form.handleSubmit(() => undefined)();
      const second = partPayment(checked) ?? (settling ? await restOfSettlement(locale, checked) : null);
      if (second === undefined) return;
      const { paidNow, paidBy, ...typed } = checked;
      const mode = chosenMode(typed) ?? (await modeOnOffer(party, typed));
      const saved: SavedEntries = { entries: [], was: stored };
      await finish(async (batch) => {
        saved.entries = await writeTypedEntry(batch, id, {
          ...typed,
          mode,
          companion: second ? { ...second, id: companionId } : undefined,
        });
        if (batch.steps.length > 0) saved.batchId = batch.id;
      });
      lightTap();
      useSavedEntry.setState({ entry: saved.entries[0] && { ...saved.entries[0], isNew: !stored } });
      await then(saved);
    });
  }

  async function close(saved: SavedEntries): Promise<void> {
    if (purpose === "counter") callNextCustomer();
    await tellSaved(locale, saved, leave);
  }

  function startNext({ entries }: SavedEntries): Promise<unknown> {
    const when = draft && draft.id === id ? draft.values.when : form.getValues("when");
    setLastSaved(entries[0]?.amount);
    setIds({ id: newId(), companionId: newId() });
    absorbSecondTap();
    form.reset(
      { ...form.getValues(), amount: "", note: "", paidNow: null, newParty: null, when },
      { keepFieldsRef: true },
    );
    form.setFocus("amount");
    return refreshAllScreens();
  }

  async function goBackTo(version: ListedEntry): Promise<void> {
    const agreed = await ask({
      title: t("history.goBack.ask"),
      message: entryInWords(locale, version),
      confirmLabel: t("history.goBack.confirm"),
    });
    if (!agreed) return;
    const done = await finish((batch) =>
      putRecords(batch, ENTRY_KEEPER, [{ ...valuesOf(ENTRY_FIELDS, version), id }]),
    );
    await leave();
    offerUndo(t("history.goBack.done", { amount: money(version.amount) }), () => undoBatch(done));
  }

  async function remove({ amount }: Entry): Promise<void> {
    const done = await finish((batch) => markRecords(batch, ENTRY_KEEPER, "deleted", [id]));
    await leave();
    offerUndo(t("entries.deleted", { amount: money(amount) }), () => undoBatch(done));
  }

  return {
    ...saving,
    control: form.control,
    partyId,
    direction,
    party,
    lastSaved,
    turn(chosen) {
      if (chosen === direction) return;
      form.setValue("direction", chosen, DIRTY);
      form.setValue("paidNow", null);
      // Goods go one way and cash the other, so only Online can hold for both.
      if (form.getValues("mode") !== "online")
        form.setValue("mode", chosen === stored?.direction ? stored.mode : null, DIRTY);
    },
    pickParty: () => navigation.navigate("PartyPicker"),
    clearParty: () => setParty(null),
    save: () => submit(close),
    saveAndAdd: () => submit(startNext),
    repeat: () => stored && navigation.replace("EntryForm", { preset: valuesOf(ENTRY_FIELDS, stored) }),
    goBackTo: (version) => run(() => goBackTo(version)),
    remove: () => stored && run(() => remove(stored)),
  };
}
