import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";
import { useStore } from "zustand";

import type { RouteProps } from "@/app/navigation/area";
import { PermissionState } from "@/components/permission-notice";
import { SignedOutState } from "@/components/signed-out-state";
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

function PreviewSkeleton() {
  return (
    <Skeleton>
      <View className="gap-3 px-4">
        <SkeletonBlock className="h-[420px] rounded-3xl" />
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
  if (!registration.data) return <ErrorState error={registration.error} onRetry={registration.refetch} />;
  if (!caller.number || !registration.data.isRegistered) {
    return (
      <EmptyState
        icon="videocam-off"
        title="Video isn’t available"
        message={`${caller.title} isn’t signed in to Ringwell. You can still make a normal call.`}
        action={{ label: "Make a normal call", onPress: () => placeVoiceCall(caller.dialString) }}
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

export function VideoPreviewScreen({ route }: RouteProps<"VideoPreview">) {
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
        />
      );
    }
    return <PreviewContent caller={caller} />;
  }

  return <Screen title={caller.title}>{renderContent()}</Screen>;
}
