import { View } from "react-native";
import { useStore } from "zustand";

import { CardSection } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import type { Fakes } from "@/dev/fakes/fakes";

/** About 28 m. */
const STEP_DEGREES = 0.00025;

const MOVES = [
  { label: "Move west", icon: "west", north: 0, east: -1 },
  { label: "Move north", icon: "north", north: 1, east: 0 },
  { label: "Move south", icon: "south", north: -1, east: 0 },
  { label: "Move east", icon: "east", north: 0, east: 1 },
] as const;

export function DirectorySection({ fakes: { location } }: { fakes: Fakes }) {
  const { lat, lon } = useStore(location.store);
  return (
    <CardSection title="Position" footer={`${lat.toFixed(5)}, ${lon.toFixed(5)}`}>
      <View className="flex-row justify-around p-1">
        {MOVES.map(({ label, icon, north, east }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            onPress={() =>
              location.setPosition({ lat: lat + north * STEP_DEGREES, lon: lon + east * STEP_DEGREES })
            }
          />
        ))}
        <IconButton
          icon="home"
          label="Return to the town centre"
          onPress={() => location.setPosition(location.store.getInitialState())}
        />
      </View>
    </CardSection>
  );
}
