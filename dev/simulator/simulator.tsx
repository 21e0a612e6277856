import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { Fakes } from "@/dev/fakes/fakes";

import { CallsSection } from "./calls-section";
import { DeviceSection, PermissionsSection } from "./device-section";
import { ContactsSection } from "./contacts-section";
import { DirectorySection } from "./directory-section";
import { OperatorSection } from "./operator-section";
import { RecordingsSection } from "./recordings-section";
import { SystemSection } from "./system-section";
import { VideoSection } from "./video-section";

/** Fits the phone in the centre, where its sheets open, and the panel beside it. */
const SIDE_PANEL_MIN_WINDOW_WIDTH = 1_100;

function SimulatorPanel({ fakes, onClose }: { fakes: Fakes; onClose?(): void }) {
  return (
    <View className="flex-1 bg-background">
      <View className="min-h-[60px] flex-row items-center justify-between pl-5 pr-2">
        <Text role="heading" variant="title">
          Simulator
        </Text>
        {onClose && <IconButton icon="close" label="Close simulator" onPress={onClose} />}
      </View>
      <ScrollView contentContainerClassName="pb-8" keyboardShouldPersistTaps="handled">
        <CallsSection fakes={fakes} onRing={() => onClose?.()} />
        <DeviceSection fakes={fakes} />
        <SystemSection fakes={fakes} />
        <ContactsSection fakes={fakes} />
        <DirectorySection fakes={fakes} />
        <RecordingsSection fakes={fakes} />
        <VideoSection />
        <OperatorSection fakes={fakes} />
        <PermissionsSection fakes={fakes} />
      </ScrollView>
    </View>
  );
}

/** Shows the panel beside the phone in a wide window, and behind a tab on the screen's edge otherwise. */
export function Simulator({ fakes, children }: { fakes: Fakes; children: ReactNode }) {
  const isWide = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <View className="flex-1 flex-row justify-center bg-muted-tint">
        <View className="max-w-[430px] flex-1">{children}</View>
        {isWide && (
          <View className="absolute bottom-0 right-0 top-0 w-[330px]">
            <SimulatorPanel fakes={fakes} />
          </View>
        )}
        {!isWide && !isOpen && (
          <Pressable
            role="button"
            aria-label="Open simulator"
            hitSlop={12}
            onPress={() => setIsOpen(true)}
            className="absolute left-0 top-1/2 h-12 w-6 items-center justify-center rounded-r-xl bg-muted"
          >
            <Icon name="build" size={14} color="on-fill" />
          </Pressable>
        )}
        {!isWide && isOpen && (
          <SafeAreaView className="absolute inset-0 bg-background">
            <SimulatorPanel fakes={fakes} onClose={() => setIsOpen(false)} />
          </SafeAreaView>
        )}
      </View>
    </SafeAreaProvider>
  );
}
