import { CallScreens } from "@/app/calls/call-screens";

import { RootProviders, type RootProps } from "./root-providers";

/** The call screens, which are the only part of the app that shows over the lock screen. */
export function CallRoot({ getRuntime }: RootProps) {
  return (
    <RootProviders getRuntime={getRuntime}>
      <CallScreens />
    </RootProviders>
  );
}
