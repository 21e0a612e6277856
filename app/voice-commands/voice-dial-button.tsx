import { useState } from "react";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/icon-button";
import { useDialer } from "@/hooks/use-dialer";
import { useRuntime } from "@/lib/runtime/context";

import { VoiceDialSheet } from "./voice-dial-sheet";

function VoiceDialControl() {
  const placeCall = useDialer();
  const [isOpen, setIsOpen] = useState(false);

  function handleCall(number: string) {
    setIsOpen(false);
    placeCall(number);
  }

  return (
    <>
      <IconButton icon="mic-none" label="Call by voice" color="muted" onPress={() => setIsOpen(true)} />
      {isOpen && <VoiceDialSheet onCall={handleCall} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Absent during a call, which has the microphone. A call that starts to ring also closes the sheet. */
export function VoiceDialButton() {
  const hasCall = useStore(useRuntime().calls.store, (state) => state.calls.length > 0);
  return hasCall ? null : <VoiceDialControl />;
}
