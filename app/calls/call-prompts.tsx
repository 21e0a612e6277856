import { CardRow } from "@/components/ui/card-row";
import { Dialog } from "@/components/ui/dialog";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { useSims } from "@/hooks/use-sims";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";

/** The questions that a cellular call waits on: which SIM to use, and whether to send the digits after a wait. */
export function CallPrompts({ call }: { call: Call }) {
  const { telephony } = useRuntime().services;
  const sims = useSims();
  const runAction = useAction();

  if (call.state === "selectingSim") {
    return (
      <Sheet title="Call with" onClose={() => runAction(telephony.hangUpCall(call.id))}>
        {sims.map((sim) => (
          <CardRow
            key={sim.id}
            icon="sim-card"
            title={sim.label}
            onPress={() => runAction(telephony.selectSim(call.id, sim.id))}
          />
        ))}
      </Sheet>
    );
  }
  if (!call.postDialDigits) return null;
  return (
    <Dialog
      title="Send these tones?"
      message={call.postDialDigits}
      confirmLabel="Send"
      cancelLabel="Don’t send"
      onAnswer={(shouldSend) => runAction(telephony.continuePostDial(call.id, shouldSend))}
    />
  );
}
