import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { FailureScreen } from "@/app/roots/failure-screen";
import { Screen } from "@/components/ui/screen";

import { areas } from "./registry";
import { TabBar } from "./tab-bar";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const tabs = areas.flatMap((area) => area.tab ?? []);
const screens = areas.flatMap(
  (area) => Object.entries(area.screens ?? {}) as [string, () => ComponentType][],
);

function PushedFailureScreen(props: FallbackProps) {
  return (
    <Screen>
      <FailureScreen {...props} />
    </Screen>
  );
}

/** An error in one screen leaves the others usable. */
function createScreenLayout(Fallback: ComponentType<FallbackProps>) {
  return function renderScreenLayout({ children }: { children: ReactNode }) {
    return <ErrorBoundary FallbackComponent={Fallback}>{children}</ErrorBoundary>;
  };
}

const renderTabLayout = createScreenLayout(FailureScreen);
const renderPushedLayout = createScreenLayout(PushedFailureScreen);

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabLayout}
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
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderPushedLayout}>
      <Stack.Screen name="Tabs" component={Tabs} layout={renderTabLayout} />
      {screens.map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
