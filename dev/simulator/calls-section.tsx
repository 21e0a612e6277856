import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/card-row";
import { TextField } from "@/components/ui/text-field";
import type { Fakes } from "@/dev/fakes/fakes";
import type { Call } from "@/lib/calls/call";
import { stripFormatting } from "@/lib/numbers/phone-number";

import { ChoiceRow } from "./choice-row";

const SAMPLE_CALLERS = {
  Scam: "+12025550173",
  Loan: "+12125550147",
  Business: "+14155550126",
  Contact: "+14155550142",
  Unreported: "+12025550190",
  Hidden: "",
};
const SAMPLE_CALLER_NAMES = Object.keys(SAMPLE_CALLERS) as (keyof typeof SAMPLE_CALLERS)[];
const SIMS = [
  { id: "sim-1", label: "SIM 1" },
  { id: "sim-2", label: "SIM 2" },
];

export function CallsSection({ fakes: { telephony }, onRing }: { fakes: Fakes; onRing(): void }) {
  const [number, setNumber] = useState(SAMPLE_CALLERS.Scam);
  const [carrierVerification, setCarrierVerification] = useState<Call["carrierVerification"]>("none");
  const { calls, sims } = useStore(telephony.store);

  function ringPhone() {
    telephony.simulateIncomingCall(stripFormatting(number), { carrierVerification });
    onRing();
  }

  function connectBluetooth() {
    for (const { id } of calls) {
      telephony.simulateCallUpdate(id, {
        audioRoute: "bluetooth",
        availableAudioRoutes: ["earpiece", "speaker", "bluetooth"],
      });
    }
  }

  return (
    <CardSection title="Cellular calls">
      <View className="gap-3 p-3">
        <TextField label="Caller’s number" value={number} onChangeText={setNumber} inputMode="tel" />
        <Button label="Ring" icon="ring-volume" onPress={ringPhone} />
      </View>
      <ChoiceRow
        values={SAMPLE_CALLER_NAMES}
        selectedValue={SAMPLE_CALLER_NAMES.find((name) => SAMPLE_CALLERS[name] === number)}
        onSelect={(name) => setNumber(SAMPLE_CALLERS[name])}
      />
      <View className="flex-row flex-wrap gap-2 p-3">
        <Button
          label="Remote answer"
          variant="tinted"
          isCompact
          isDisabled={!calls.some((call) => call.state === "dialing")}
          onPress={telephony.simulateRemoteAnswer}
        />
        <Button
          label="Remote hang-up"
          variant="tinted"
          isCompact
          isDisabled={calls.length === 0}
          onPress={() => telephony.simulateRemoteHangUp()}
        />
        <Button
          label="Connect Bluetooth"
          variant="tinted"
          isCompact
          isDisabled={calls.length === 0}
          onPress={connectBluetooth}
        />
      </View>
      <ChoiceRow
        title="Carrier verification"
        values={["none", "passed", "failed"]}
        selectedValue={carrierVerification}
        onSelect={setCarrierVerification}
      />
      <SwitchRow
        title="Two SIMs"
        isOn={sims.length > 1}
        onChange={(isOn) => telephony.store.setState({ sims: SIMS.slice(0, isOn ? 2 : 1) })}
      />
    </CardSection>
  );
}
