import { useState } from "react";
import { useStore } from "zustand";

import { CallButton } from "@/components/calls/call-button";
import { MenuSheet, type MenuItem } from "@/components/ui/menu-sheet";
import { useAction } from "@/hooks/use-action";
import { useIdentifyCaller } from "@/hooks/use-caller";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";

/** The less frequent actions: hold, add a call, use the app, and end one participant of a conference. */
export function MoreButton({ call }: { call: Call }) {
  const { calls, keypad, services } = useRuntime();
  const transport = calls.getTransport(call.transport);
  const allCalls = useStore(calls.store, (state) => state.calls);
  const identifyParty = useIdentifyCaller();
  const runAction = useAction();
  const [isOpen, setIsOpen] = useState(false);

  const canHold = call.capabilities.canHold && call.state === "active";
  const canAddCall = call.capabilities.canHold && allCalls.filter(({ parentId }) => !parentId).length === 1;

  async function openMainScreen({ showsKeypad }: { showsKeypad: boolean }): Promise<void> {
    if (!(await services.callPresenter.requestUnlock())) return;
    if (showsKeypad) keypad.openKeypad("");
    services.callPresenter.showMainScreen();
  }

  function createParticipantItem(participant: Call): MenuItem {
    const title = `End call with ${identifyParty(participant).title}`;
    return {
      icon: "call-end",
      tone: "danger",
      title,
      onPress: () => runAction(transport.hangUpCall(participant.id)),
    };
  }

  return (
    <>
      <CallButton icon="more-horiz" label="More" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title="This call"
          onClose={() => setIsOpen(false)}
          items={[
            canHold && {
              icon: "pause",
              title: "Hold",
              onPress: () => runAction(transport.holdCall(call.id)),
            },
            canAddCall && {
              icon: "add-call",
              title: "Add call",
              onPress: () => runAction(openMainScreen({ showsKeypad: true })),
            },
            {
              icon: "open-in-new",
              title: "Open Ringwell",
              subtitle: "The call continues",
              onPress: () => runAction(openMainScreen({ showsKeypad: false })),
            },
            ...allCalls.filter(({ parentId }) => parentId === call.id).map(createParticipantItem),
          ]}
        />
      )}
    </>
  );
}
