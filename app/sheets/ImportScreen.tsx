import { useEffect, type ReactElement } from "react";
import { ContactChooser } from "@/components/sheets/ContactChooser";
import { ImportPreview } from "@/components/sheets/ImportPreview";
import { PasteSheet } from "@/components/sheets/PasteSheet";
import { useLeaveGuard } from "@/hooks/forms/useLeaveGuard";
import { forgetPreview, usePreviewed } from "@/hooks/sheets/handover";
import { usePastedRows } from "@/hooks/sheets/usePastedRows";
import type { ScreenProps } from "@/hooks/shell/routes";

export function ImportScreen({ navigation, route }: ScreenProps<"Import">): ReactElement {
  const { from } = route.params;
  const plan = usePreviewed((state) => state.plan);
  const pasted = usePastedRows();
  const leave = useLeaveGuard(pasted.text.trim() !== "");
  useEffect(() => forgetPreview, []);
  if (plan)
    return (
      <ImportPreview
        plan={plan}
        onDone={() => leave(() => navigation.popTo("Tabs", { screen: "Dashboard" }))}
        onEdit={from === "pasted" ? forgetPreview : undefined}
      />
    );
  return from === "contacts" ? <ContactChooser /> : <PasteSheet {...pasted} />;
}
