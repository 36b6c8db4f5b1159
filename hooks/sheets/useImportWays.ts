import { useStack } from "@/hooks/shell/routes";
import { listContacts } from "@/lib/device/contact-list";
import { pickFile } from "@/lib/device/copy-files";
import { loadSheets } from "@/lib/sheets/load";
import { announceFailure, dismissToast } from "@/store/feedback";
import { beginPreview, forgetPreview } from "./handover";

interface ImportWays {
  file(): void;
  paste(): void;
  /** Absent where there are no contacts. */
  contacts: (() => void) | undefined;
}

export function useImportWays(): ImportWays {
  const navigation = useStack();

  async function pick(): Promise<void> {
    dismissToast();
    const picking = pickFile();
    // The code arrives while the owner looks for the file. If it does not, reading the file says so.
    loadSheets().catch(() => undefined);
    const file = await picking;
    if (file && (await beginPreview(({ openFile }, watch) => openFile(file, watch))))
      navigation.navigate("Import", { from: "file" });
  }

  function gather(from: "pasted" | "contacts"): void {
    forgetPreview();
    navigation.navigate("Import", { from });
  }

  return {
    file: () => void pick().catch(announceFailure),
    paste: () => gather("pasted"),
    contacts: listContacts ? () => gather("contacts") : undefined,
  };
}
