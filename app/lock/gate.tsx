import { useState, type ReactElement } from "react";
import { PinEntry } from "@/components/lock/PinEntry";
import { Sheet } from "@/components/ui";
import type { StackRoutes, TabRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { useLock } from "@/store/lock";

type Routes = StackRoutes & TabRoutes;

/** The screens that are open at the counter. Any that is not listed here asks for the PIN. */
const AT_COUNTER: { [Name in keyof Routes]?: (params: Routes[Name]) => boolean } = {
  Tabs: () => true,
  Dashboard: () => true,
  PartyLedger: () => true,
  PartyPicker: (params) => !params?.toMerge,
  PartyForm: ({ partyId }) => partyId === undefined,
  EntryForm: ({ entryId }) => entryId === undefined,
};

export interface GateProps {
  route: { name: keyof Routes; params?: unknown };
  children: ReactElement;
}

/** A screen's code runs only once somebody may see it. From then on it outlives a locking, with what was typed. */
function Gate({ route: { name, params }, children }: GateProps): ReactElement | null {
  const { t } = useLocale();
  const holder = useLock((state) => state.holder);
  // The tabs' frame draws nothing itself, and keeps alarms and backup going.
  const [wasSeen, setWasSeen] = useState(holder !== "nobody" || name === "Tabs");
  if (holder === "nobody") return wasSeen ? children : null;
  if (!wasSeen) setWasSeen(true);
  if (holder === "owner" || AT_COUNTER[name]?.(params as never)) return children;
  return (
    <Sheet title={t("lock.needsPin")}>
      <PinEntry />
    </Sheet>
  );
}

export const gated = ({ route, children }: GateProps): ReactElement => <Gate route={route}>{children}</Gate>;
