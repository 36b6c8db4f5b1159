import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving } from "@/hooks/forms/useSaving";
import { credentialsFor } from "@/lib/backup/credentials";
import { isPublic, putProbe } from "@/lib/backup/firebase";
import { setupForm, type SetupInput } from "@/lib/backup/forms";
import { backUpNow } from "@/lib/backup/schedule";
import { Refusal } from "@/lib/ledger/refusal";
import { announceFailure } from "@/store/feedback";
import { watchTask } from "@/store/task";
import { useRemoteBackup, type Offer } from "./useRemoteBackup";

export interface BackupSetup {
  control: Control<SetupInput>;
  failure: unknown;
  offer: Offer | undefined;
  /** Whether to show how a database is locked. */
  lockHelp: boolean;
  showLockHelp(shown: boolean): void;
  testAndSave(): void;
}

export function useBackupSetup(url: string): BackupSetup {
  // The stored secret is never filled in: it could be sent to a newly typed address.
  const form = useForm<SetupInput>({
    resolver: zodResolver(setupForm),
    defaultValues: { url, pin: "", pinAgain: "", secret: "" },
  });
  const { isDirty, isSubmitting } = form.formState;
  const leave = useLeaveGuard(isDirty && !isSubmitting);
  const { run, failure } = useSaving();
  const { offer, claim } = useRemoteBackup();
  const [lockHelp, showLockHelp] = useState(false);

  async function testAndSave(input: SetupInput): Promise<void> {
    const credentials = await credentialsFor(input);
    const open = await watchTask("backup.setup.testing", async ({ signal }) => {
      await putProbe(credentials, signal);
      return isPublic(credentials, signal);
    });
    if (open === undefined) return;
    if (open) {
      showLockHelp(true);
      throw new Refusal("backup.problem.public");
    }
    if (!(await claim(credentials))) return;
    // A due run may have slipped in since backup was turned on, and sent everything already.
    backUpNow("needed").catch(announceFailure);
    await leave();
  }

  return {
    control: form.control,
    failure,
    offer,
    lockHelp,
    showLockHelp,
    testAndSave: () => run(form.handleSubmit(testAndSave)),
  };
}
