import { useEffect, useState } from "react";

import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";
import { createDraft, type Draft } from "@/lib/voice-messages/draft";

/** A draft that lasts as long as the component. A call stops its recording, and keeps what was said. */
export function useDraft(): Draft {
  const { services, calls } = useRuntime();
  const [draft] = useState(() => createDraft(services));
  useEffect(() => () => runInBackground(draft.discardDraft()), [draft]);
  useEffect(
    () => calls.store.subscribe((state) => state.calls.length > 0 && runInBackground(draft.stopRecording())),
    [calls, draft],
  );
  return draft;
}
