import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ReturnToCallBar } from "@/app/calls/return-to-call-bar";
import type { RouteParams } from "@/app/navigation/area";
import { Navigator } from "@/app/navigation/navigator";
import { OnboardingGate } from "@/app/onboarding/onboarding-gate";
import { RecordingAlerts } from "@/app/recordings/recording-alerts";
import { usePalette } from "@/hooks/use-palette";
import { useRuntime } from "@/lib/runtime/context";
import { followLinks } from "@/lib/runtime/links";

import { RootProviders, type RootProps } from "./root-providers";

interface MainRootProps extends RootProps {
  navigationRef?: NavigationContainerRefWithCurrent<RouteParams>;
}

function MainNavigation({ navigationRef: givenRef }: Pick<MainRootProps, "navigationRef">) {
  const ownRef = useNavigationContainerRef<RouteParams>();
  const navigationRef = givenRef ?? ownRef;
  const palette = usePalette();
  const [isReady, setIsReady] = useState(false);
  const { tabRequests } = useRuntime();
  const { request } = useStore(tabRequests.store);

  useEffect(() => {
    if (!isReady || !request) return;
    navigationRef.navigate("Tabs", { screen: request }, { pop: true });
    tabRequests.clearRequest();
  }, [isReady, request, navigationRef, tabRequests]);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.background } }}
      documentTitle={{ enabled: false }}
    >
      <Navigator />
      {isReady && <RecordingAlerts />}
    </NavigationContainer>
  );
}

function MainFrame({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => followLinks(runtime), [runtime]);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style="auto" />
      <ReturnToCallBar />
      {children}
    </View>
  );
}

/** Everything but the call screens. */
export function MainRoot({ getRuntime, navigationRef }: MainRootProps) {
  return (
    <RootProviders getRuntime={getRuntime}>
      <MainFrame>
        <OnboardingGate>
          <MainNavigation navigationRef={navigationRef} />
        </OnboardingGate>
      </MainFrame>
    </RootProviders>
  );
}
