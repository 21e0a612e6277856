import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { FailureScreen } from "@/app/roots/failure-screen";

import { areas } from "./registry";
import { TabBar } from "./tab-bar";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const tabs = areas.flatMap((area) => area.tab ?? []);
const screens = areas.flatMap(
  (area) => Object.entries(area.screens ?? {}) as [string, () => ComponentType][],
);

/** An error in one screen leaves the others usable. */
function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={FailureScreen}>{children}</ErrorBoundary>;
}

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {screens.map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
