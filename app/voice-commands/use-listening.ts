import { useEffect, useEffectEvent, useState } from "react";

import { usePermission } from "@/hooks/use-permission";
import { useRuntime } from "@/lib/runtime/context";
import { listenForUtterances } from "@/lib/voice-commands/listen";

export type ListeningStatus =
  "starting" | "unavailable" | "permissionNeeded" | "listening" | "silent" | "failed";

interface ListeningOptions {
  expectedPhrases: string[];
  maxSilenceCount: number;
  onUtterance(utterance: string): void;
}

/** Listens while the component is mounted. `restartListening` resumes after silence or a failure. */
export function useListening({ expectedPhrases, maxSilenceCount, onUtterance }: ListeningOptions) {
  const { speech } = useRuntime().services;
  const { isGranted } = usePermission("microphone");
  const [status, setStatus] = useState<ListeningStatus>("starting");
  const [attemptCount, setAttemptCount] = useState(0);
  const handleUtterance = useEffectEvent(onUtterance);
  const getExpectedPhrases = useEffectEvent(() => expectedPhrases);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportStatus = (newStatus: ListeningStatus) => signal.aborted || setStatus(newStatus);

    async function runListening(): Promise<ListeningStatus> {
      if (!(await speech.isAvailable())) return "unavailable";
      if (!isGranted) return "permissionNeeded";
      reportStatus("listening");
      await listenForUtterances(speech, {
        signal,
        maxSilenceCount,
        expectedPhrases: getExpectedPhrases(),
        onUtterance: (utterance) => handleUtterance(utterance),
      });
      return "silent";
    }

    runListening().then(reportStatus, () => reportStatus("failed"));
    return () => controller.abort();
  }, [speech, isGranted, maxSilenceCount, attemptCount]);

  return { status, restartListening: () => setAttemptCount(attemptCount + 1) };
}
