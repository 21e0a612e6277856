import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useToast } from "@/components/ui/toast";
import { useRuntime } from "@/lib/runtime/context";

/** `sending.mutate` takes the draft's file URI. Leaving the screen cancels the upload, so a discarded draft is not sent. */
export function useSendDraft(recipientNumber: string) {
  const { voiceMessages } = useRuntime().recordings;
  const showToast = useToast();
  const [uploadFraction, setUploadFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const sending = useMutation({
    mutationFn(fileUri: string) {
      controllerRef.current = new AbortController();
      setUploadFraction(0);
      const options = { onProgress: setUploadFraction, signal: controllerRef.current.signal };
      return voiceMessages.sendMessage(recipientNumber, fileUri, options);
    },
    onSuccess: () => showToast({ message: "Voice message sent" }),
  });
  return { sending, uploadFraction };
}
