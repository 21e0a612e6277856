import type { ComponentProps } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { CallRoot } from "@/app/roots/call-root";
import { MainRoot } from "@/app/roots/main-root";
import type { Fakes } from "@/dev/fakes/fakes";

/** Both roots in one view, with the call root on top as its activity is on Android. */
export function PhoneRoots({ fakes, ...props }: ComponentProps<typeof MainRoot> & { fakes: Fakes }) {
  const isCallScreenVisible = useStore(fakes.callPresenter.store, (state) => state.isCallScreenVisible);
  return (
    <View className="flex-1">
      <View
        className="flex-1"
        aria-hidden={isCallScreenVisible}
        style={{ display: isCallScreenVisible ? "none" : "flex" }}
      >
        <MainRoot {...props} />
      </View>
      {isCallScreenVisible && <CallRoot getRuntime={props.getRuntime} />}
    </View>
  );
}
