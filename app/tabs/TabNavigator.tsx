import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { TabBar } from "@/components/shell/TabBar";
import type { TabRoutes } from "@/hooks/routes";
import { useAutoBackup } from "@/hooks/useAutoBackup";
import { useReminders } from "@/hooks/useReminders";
import { CashBookScreen } from "./CashBookScreen";
import { DashboardScreen } from "./DashboardScreen";
import { NotesScreen } from "./NotesScreen";
import { ReportsScreen } from "./ReportsScreen";

// Off by default in a browser, where hidden tabs would stay laid out and reachable by keyboard.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();
const NO_HEADER = { headerShown: false };

export function TabNavigator(): ReactElement {
  useAutoBackup();
  useReminders();
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />} detachInactiveScreens>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="CashBook" getComponent={() => CashBookScreen} />
      <Tab.Screen name="Notes" getComponent={() => NotesScreen} />
      <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
    </Tab.Navigator>
  );
}
