import type { ComponentProps } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { RootVisibilityContext } from "@/components/ui/overlay";
import type { CallOverlayStore } from "@/lib/services/call-presenter";

import { CallRoot } from "./call-root";
import { MainRoot } from "./main-root";

interface SingleWindowRootProps extends ComponentProps<typeof MainRoot> {
  overlay: CallOverlayStore;
}

/** Both roots where there is no second activity: the call root replaces the main root, which keeps its state. */
export function SingleWindowRoot({ overlay, ...props }: SingleWindowRootProps) {
  const { isCallScreenVisible } = useStore(overlay);
  return (
    <View className="flex-1">
      <View
        className="flex-1"
        aria-hidden={isCallScreenVisible}
        style={{ display: isCallScreenVisible ? "none" : "flex" }}
      >
        <RootVisibilityContext value={!isCallScreenVisible}>
          <MainRoot {...props} />
        </RootVisibilityContext>
      </View>
      {isCallScreenVisible && <CallRoot getRuntime={props.getRuntime} />}
    </View>
  );
}
