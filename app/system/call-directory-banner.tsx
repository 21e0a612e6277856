import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { useRuntime } from "@/lib/runtime/context";
import type { CallDirectory } from "@/lib/system/call-directory";

function StatusBanner({ callDirectory }: { callDirectory: CallDirectory }) {
  const navigation = useNavigation();
  const status = useStore(callDirectory.store, (state) => state.status);
  if (status === "checking" || status === "enabled") return null;
  const isDisabled = status === "disabled";
  return (
    <Banner
      icon="gpp-maybe"
      className="mb-2"
      message={
        isDisabled ? "Caller ID is off, so no call is labeled or blocked." : "Caller ID may be out of date."
      }
      action={{ label: isDisabled ? "Turn on" : "Fix", onPress: () => navigation.navigate("CallDirectory") }}
    />
  );
}

/** Warns that iOS does not apply the user's blocks and labels. It renders nothing on Android. */
export function CallDirectoryBanner() {
  const { callDirectory } = useRuntime().system;
  return callDirectory && <StatusBanner callDirectory={callDirectory} />;
}
