import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";
import { createDraft, type Draft } from "@/lib/voice-messages/draft";

/** A draft that lasts as long as the screen. A call or another screen stops its recording, and keeps what was said. */
export function useDraft(): Draft {
  const { services, calls } = useRuntime();
  const navigation = useNavigation();
  const [draft] = useState(() => createDraft(services));

  useEffect(() => () => runInBackground(draft.discardDraft()), [draft]);
  useEffect(() => {
    const stopRecording = () => runInBackground(draft.stopRecording());
    const subscriptions = [
      navigation.addListener("blur", stopRecording),
      calls.store.subscribe((state) => state.calls.length > 0 && stopRecording()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [calls, navigation, draft]);
  return draft;
}
