import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { gated } from "@/app/lock/gate";
import { TabBar } from "@/components/shell/TabBar";
import { useAutoBackup } from "@/hooks/backup/useAutoBackup";
import { useArrivals } from "@/hooks/lock/useArrivals";
import { useReminders } from "@/hooks/notes/useReminders";
import type { TabRoutes } from "@/hooks/shell/routes";
import { CashBookTab } from "./CashBookTab";
import { DashboardTab } from "./DashboardTab";
import { NotesTab } from "./NotesTab";
import { ReportsTab } from "./ReportsTab";

// Off by default in a browser, where hidden tabs would stay laid out and reachable by keyboard.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();
const NO_HEADER = { headerShown: false };

export function TabNavigator(): ReactElement {
  useAutoBackup();
  useReminders();
  useArrivals();
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      screenLayout={gated}
      tabBar={(props) => <TabBar {...props} />}
      detachInactiveScreens
    >
      <Tab.Screen name="Dashboard" component={DashboardTab} />
      <Tab.Screen name="CashBook" getComponent={() => CashBookTab} />
      <Tab.Screen name="Notes" getComponent={() => NotesTab} />
      <Tab.Screen name="Reports" getComponent={() => ReportsTab} />
    </Tab.Navigator>
  );
}
