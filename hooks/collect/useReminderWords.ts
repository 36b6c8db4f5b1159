import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control } from "react-hook-form";
import * as z from "zod/mini";
import type { Language } from "@/constants/choices";
import { MAX_LENGTH } from "@/constants/limits";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving, type Saving } from "@/hooks/forms/useSaving";
import type { TextKey } from "@/lib/i18n/resources";
import { textRule } from "@/lib/ledger/rules";
import { usualWords } from "@/lib/messages/words";
import { changeSettings, useSettings } from "@/store/settings";

export interface ReminderWords extends Omit<Saving, "run"> {
  control: Control<{ words: string }>;
  putBackUsual(): void;
  save(): void;
}

const RULES = z.object({
  words: textRule(MAX_LENGTH.entryNote, "rules.noteTooLong").check(
    z.includes("{amount}", { error: "collect.words.noAmount" satisfies TextKey }),
  ),
});

export function useReminderWords(language: Language): ReminderWords {
  const { [language]: own, ...others } = useSettings((settings) => settings.reminderWords);
  const usual = usualWords(language);
  const form = useForm({ resolver: zodResolver(RULES), defaultValues: { words: own ?? usual } });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { run, ...saving } = useSaving();

  async function save({ words }: { words: string }): Promise<void> {
    await changeSettings({ reminderWords: words === usual ? others : { ...others, [language]: words } });
    await leave();
  }

  return {
    ...saving,
    control: form.control,
    putBackUsual: () => form.setValue("words", usual, { shouldDirty: true }),
    save: () => run(form.handleSubmit(save)),
  };
}
