import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Language } from "@/constants/choices";
import type { DraftOf } from "@/hooks/forms/drafts";
import type { ImportParams } from "@/hooks/sheets/import-params";
import type { DrawerFields } from "@/lib/db/counts";
import type { EntryFields } from "@/lib/db/entries";
import type { PartyFields } from "@/lib/db/parties";
import type { PartyType } from "@/lib/ledger/types";
import type { ReportJob } from "@/lib/reports/job";

export type TabRoutes = Record<"Dashboard" | "CashBook" | "Notes" | "Reports", undefined>;

export type StackRoutes = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  /** With `partyId` it edits. With `forEntry` it hands the new party to the open Entry Form. */
  PartyForm: {
    partyId?: string;
    forEntry?: boolean;
    pickedPartyId?: string;
    draft?: DraftOf<"party">;
  } & Partial<Pick<PartyFields, "type" | "name" | "phone">>;
  PartyLedger: { partyId: string };
  PartyChanges: { partyId: string };
  /** It answers the Entry Form or, with `toMerge`, the party form. */
  PartyPicker: { toMerge: true } | undefined;
  Duplicates: undefined;
  /** With `entryId` it edits; otherwise it starts from `preset`. `pickedPartyId` is the picker's answer. */
  EntryForm: {
    entryId?: string;
    preset?: Partial<EntryFields>;
    newParty?: Pick<PartyFields, "type" | "name">;
    /** From the counter it returns to an empty search. Settling asks about what is left unpaid. */
    purpose?: "counter" | "settling";
    draft?: DraftOf<"entry">;
    pickedPartyId?: string;
  };
  DrawerForm: { recordId?: string; kind?: DrawerFields["kind"]; draft?: DraftOf<"drawer"> };
  NoteEditor: { noteId?: string; draft?: DraftOf<"note"> };
  /** With `fromTab`, a period chosen there is still chosen after Back. */
  ReportPreview: { job: ReportJob; fromTab?: boolean };
  Collect: { side: PartyType } | undefined;
  /** One party's balance or, with no party, the reminder run. */
  Message: { partyId?: string };
  ReminderWords: { language: Language };
  ShopDetails: undefined;
  /** With `renewing`, the PIN was forgotten, and a new one is asked for at once. */
  AppLock: { renewing: true } | undefined;
  Meanwhile: undefined;
  BackupSetup: { url?: string } | undefined;
  Restore: { url?: string } | undefined;
  RecentlyDeleted: undefined;
  EarlierLedgers: undefined;
  CheckLedger: undefined;
  CheckPhone: undefined;
  RecoverySheet: undefined;
  Import: ImportParams;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
