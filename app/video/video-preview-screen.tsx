import { useQuery } from "@tanstack/react-query";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import type { RouteProps } from "@/app/navigation/area";
import { PermissionState } from "@/components/permission-notice";
import { SignedOutState } from "@/components/signed-out-state";
import { Button } from "@/components/ui/button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useCaller } from "@/hooks/use-caller";
import { useDialer } from "@/hooks/use-dialer";
import { usePermission } from "@/hooks/use-permission";
import { useUser } from "@/hooks/use-user";
import type { Caller } from "@/lib/callers/caller";
import { useRuntime } from "@/lib/runtime/context";
import { getRegistrationQueryOptions } from "@/lib/video/registration";

import { CameraPreview } from "./camera-preview";

/** The header, the button and their spacing. */
const CONTROLS_HEIGHT = 136;

function PreviewSkeleton() {
  const { top, bottom } = useSafeAreaInsets();
  const videoHeight = useWindowDimensions().height - top - bottom - CONTROLS_HEIGHT;
  return (
    <Skeleton>
      <View className="gap-3 px-4">
        <View style={{ height: videoHeight }}>
          <SkeletonBlock className="flex-1 rounded-3xl" />
        </View>
        <SkeletonBlock className="h-[52px] rounded-2xl" />
      </View>
    </Skeleton>
  );
}

/** Shows the first precondition of the call that is not met, or else the camera. */
function PreviewContent({ caller }: { caller: Caller }) {
  const { api, calls, services } = useRuntime();
  const placeVoiceCall = useDialer();
  const camera = usePermission("camera");
  const microphone = usePermission("microphone");
  const isInCall = useStore(calls.store, (state) => state.calls.length > 0);
  const registration = useQuery(getRegistrationQueryOptions(api, caller.number));
  const voiceCallAction = { label: "Make a normal call", onPress: () => placeVoiceCall(caller.dialString) };

  if (isInCall) {
    const action = { label: "Return to call", onPress: () => services.callPresenter.showCallScreen() };
    return (
      <EmptyState
        icon="phone-in-talk"
        title="You’re on a call"
        message="End it to start a video call."
        action={action}
      />
    );
  }
  if (registration.isPending) return <PreviewSkeleton />;
  if (!registration.data) {
    return (
      <>
        <ErrorState error={registration.error} onRetry={registration.refetch} />
        <Button {...voiceCallAction} variant="plain" className="mx-4 mb-3" />
      </>
    );
  }
  if (!caller.number || !registration.data.isRegistered) {
    return (
      <EmptyState
        icon="videocam-off"
        title="Video isn’t available"
        message="They aren’t signed in to Ringwell. You can still make a normal call."
        action={voiceCallAction}
      />
    );
  }
  if (!camera.isGranted)
    return <PermissionState permission="camera" message="Allow the camera so that they can see you." />;
  if (!microphone.isGranted)
    return (
      <PermissionState permission="microphone" message="Allow the microphone so that they can hear you." />
    );
  return <CameraPreview number={caller.number} spam={caller.spam} />;
}

export function VideoPreviewScreen({ route, navigation }: RouteProps<"VideoPreview">) {
  const user = useUser();
  const { caller } = useCaller({ dialString: route.params.number, presentation: "allowed" });

  function renderContent() {
    if (!user)
      return <SignedOutState icon="videocam" message="Video calls need both of you to be signed in." />;
    if (caller.number === user.authSubject) {
      return (
        <EmptyState
          icon="person"
          title="That’s your number"
          message="Choose someone else to start a video call."
          action={{ label: "Open Contacts", onPress: () => navigation.popTo("Tabs", { screen: "Contacts" }) }}
        />
      );
    }
    return <PreviewContent caller={caller} />;
  }

  return <Screen title={caller.title}>{renderContent()}</Screen>;
}
