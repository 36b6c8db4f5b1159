import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { RecoverySheetScreen } from "@/app/backup/RecoverySheetScreen";
import { CollectScreen } from "@/app/collect/CollectScreen";
import { MessageScreen } from "@/app/collect/MessageScreen";
import { ReminderWordsScreen } from "@/app/collect/ReminderWordsScreen";
import { DrawerFormScreen } from "@/app/counts/DrawerFormScreen";
import { AppLockScreen } from "@/app/lock/AppLockScreen";
import { MeanwhileScreen } from "@/app/lock/MeanwhileScreen";
import { gated, type GateProps } from "@/app/lock/gate";
import { DuplicatesScreen } from "@/app/parties/DuplicatesScreen";
import { PartyChangesScreen } from "@/app/parties/PartyChangesScreen";
import { CheckPhoneScreen } from "@/app/phone/CheckPhoneScreen";
import { ImportScreen } from "@/app/sheets/ImportScreen";
import { ShopDetailsScreen } from "@/app/shop/ShopDetailsScreen";
import { EarlierLedgersScreen } from "@/app/storage/EarlierLedgersScreen";
import { BrowserBack } from "@/components/shell/BrowserBack";
import { StackedScreen, STACKING } from "@/components/shell/stacking";
import type { StackRoutes } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { usePalette } from "@/hooks/shell/usePalette";
import { useSettings } from "@/store/settings";
import { BackupSetupScreen } from "./backup/BackupSetupScreen";
import { RestoreScreen } from "./backup/RestoreScreen";
import { EntryFormScreen } from "./entries/EntryFormScreen";
import { NoteEditorScreen } from "./notes/NoteEditorScreen";
import { PartyFormScreen } from "./parties/PartyFormScreen";
import { PartyLedgerScreen } from "./parties/PartyLedgerScreen";
import { PartyPickerScreen } from "./parties/PartyPickerScreen";
import { ReportPreviewScreen } from "./reports/ReportPreviewScreen";
import { FirstRunScreen } from "./settings/FirstRunScreen";
import { PreferencesScreen } from "./settings/PreferencesScreen";
import { CheckLedgerScreen } from "./storage/CheckLedgerScreen";
import { RecentlyDeletedScreen } from "./storage/RecentlyDeletedScreen";
import { TabNavigator } from "./tabs/TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

const EVERY_SCREEN = { ...STACKING, headerShown: false };
// Not a native modal: on iOS that would cover our dialogs and toasts.
const SHEET: NativeStackNavigationOptions = { animation: "fade_from_bottom" };

const stacked = (screen: GateProps): ReactElement => <StackedScreen>{gated(screen)}</StackedScreen>;

export function Navigation(): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  const started = useSettings((settings) => settings.started);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palette.page, card: palette.card },
  };

  // With getComponent, a screen's code runs only when it is first opened.
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t("common.appName") }}>
      <Stack.Navigator screenOptions={EVERY_SCREEN} screenLayout={stacked}>
        {started ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Settings" getComponent={() => PreferencesScreen} />
            <Stack.Screen name="PartyLedger" getComponent={() => PartyLedgerScreen} />
            <Stack.Screen name="PartyChanges" getComponent={() => PartyChangesScreen} />
            <Stack.Screen name="Duplicates" getComponent={() => DuplicatesScreen} />
            <Stack.Screen name="Collect" getComponent={() => CollectScreen} />
            <Stack.Screen name="ReportPreview" getComponent={() => ReportPreviewScreen} />
            <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
            <Stack.Screen name="CheckLedger" getComponent={() => CheckLedgerScreen} />
            <Stack.Screen name="CheckPhone" getComponent={() => CheckPhoneScreen} />
            <Stack.Screen name="RecoverySheet" getComponent={() => RecoverySheetScreen} />
            <Stack.Screen name="Import" getComponent={() => ImportScreen} />
            <Stack.Screen name="Meanwhile" getComponent={() => MeanwhileScreen} />
            <Stack.Group screenOptions={SHEET}>
              <Stack.Screen name="AppLock" getComponent={() => AppLockScreen} />
              <Stack.Screen name="PartyForm" getComponent={() => PartyFormScreen} />
              <Stack.Screen name="PartyPicker" getComponent={() => PartyPickerScreen} />
              <Stack.Screen name="EntryForm" getComponent={() => EntryFormScreen} />
              <Stack.Screen name="DrawerForm" getComponent={() => DrawerFormScreen} />
              <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
              <Stack.Screen name="Message" getComponent={() => MessageScreen} />
              <Stack.Screen name="ReminderWords" getComponent={() => ReminderWordsScreen} />
              <Stack.Screen name="ShopDetails" getComponent={() => ShopDetailsScreen} />
              <Stack.Screen name="BackupSetup" getComponent={() => BackupSetupScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="FirstRun" getComponent={() => FirstRunScreen} />
        )}
        <Stack.Screen
          name="Restore"
          navigationKey={String(started)}
          options={SHEET}
          getComponent={() => RestoreScreen}
        />
        <Stack.Screen
          name="EarlierLedgers"
          navigationKey={String(started)}
          getComponent={() => EarlierLedgersScreen}
        />
      </Stack.Navigator>
      <BrowserBack />
    </NavigationContainer>
  );
}
