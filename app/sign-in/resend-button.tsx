import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { useNow } from "@/hooks/use-now";
import { useRuntime } from "@/lib/runtime/context";

export const RESEND_DELAY_SEC = 30;

/** Requests another code for `number`, at the earliest `RESEND_DELAY_SEC` after the last one was sent. */
export function ResendButton({ number, onError }: { number: string; onError(error: unknown): void }) {
  const { api } = useRuntime();
  const showToast = useToast();
  const now = useNow(1_000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSec = RESEND_DELAY_SEC - Math.floor((now - sentAt) / 1_000);
  const request = useMutation({
    mutationFn: () => api.POST("/auth/code", { body: { number } }),
    onSuccess() {
      setSentAt(now);
      showToast({ message: "We sent a new code." });
    },
    onError,
  });

  if (remainingSec > 0) {
    return (
      <Text color="muted" hasTabularDigits maxFontSizeMultiplier={1.4} className="px-3 py-2">
        Send again in {remainingSec} s
      </Text>
    );
  }
  return (
    <Button
      label="Send again"
      variant="plain"
      isCompact
      isLoading={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}
