import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control } from "react-hook-form";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { useSaving } from "@/hooks/forms/useSaving";
import { credentialsFor } from "@/lib/backup/credentials";
import { restoreForm, type Access } from "@/lib/backup/forms";
import { useRemoteBackup } from "./useRemoteBackup";

export interface Restore {
  control: Control<Access>;
  failure: unknown;
  fetch(): void;
}

export function useRestore(url: string): Restore {
  const form = useForm<Access>({
    resolver: zodResolver(restoreForm),
    defaultValues: { url, pin: "", secret: "" },
  });
  const { isDirty, isSubmitting } = form.formState;
  useLeaveGuard(isDirty && !isSubmitting);
  const { run, failure } = useSaving();
  const { restore } = useRemoteBackup();
  return {
    control: form.control,
    failure,
    fetch: () => run(form.handleSubmit(async (access) => restore(await credentialsFor(access)))),
  };
}
