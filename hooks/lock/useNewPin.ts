import * as z from "zod/mini";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { useSaving, type Saving } from "@/hooks/forms/useSaving";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { TextKey } from "@/lib/i18n/resources";
import { digitsRule, pinsAgree } from "@/lib/ledger/rules";
import { newRecoveryCode } from "@/lib/lock/recovery-code";
import { newLock } from "@/lib/lock/stored-lock";
import { announce } from "@/store/feedback";
import { replaceLock, useLock } from "@/store/lock";

export interface NewPin extends Omit<Saving, "run"> {
  control: Control<z.input<typeof RULES>>;
  /** Made once the PIN is accepted. */
  code: string | undefined;
  save(): void;
  /** The lock changes only now, so the owner is never left with a code that they did not see. */
  confirm(): void;
}

const RULES = z
  .object({
    pin: digitsRule.check(z.regex(/^\d{4,8}$/, "lock.badPin" satisfies TextKey)),
    pinAgain: digitsRule,
  })
  .check(pinsAgree);

export function useNewPin(): NewPin {
  const { t } = useLocale();
  const navigation = useStack();
  const form = useForm({ resolver: zodResolver(RULES), defaultValues: { pin: "", pinAgain: "" } });
  const [chosen, setChosen] = useState<{ pin: string; code: string }>();
  const { run, ...saving } = useSaving();

  async function confirm(): Promise<void> {
    if (!chosen) return;
    await replaceLock(await newLock(chosen.pin, chosen.code, useLock.getState().lock));
    navigation.goBack();
    announce({ message: t("lock.isOn") });
  }

  return {
    ...saving,
    control: form.control,
    code: chosen?.code,
    save: () => run(form.handleSubmit(({ pin }) => setChosen({ pin, code: newRecoveryCode() }))),
    confirm: () => run(confirm),
  };
}
