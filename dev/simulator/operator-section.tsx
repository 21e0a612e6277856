import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import type { Fakes } from "@/dev/fakes/fakes";
import { SAMPLE_WIFI_NAME } from "@/dev/fakes/operator/network-identity";
import type { SipSessionEvent } from "@/lib/services/sip";
import { joinDetails } from "@/lib/text/format";

import { ChoiceRow } from "./choice-row";

const LOCATIONS = {
  Home: { wifiName: SAMPLE_WIFI_NAME, mobileRegion: "US" },
  Café: { wifiName: "Corner Café", mobileRegion: "US" },
  Abroad: { wifiName: "Hôtel du Parc", mobileRegion: "FR" },
};
const LOCATION_NAMES = Object.keys(LOCATIONS) as (keyof typeof LOCATIONS)[];

const CALLERS = {
  "Ring: contact": "+14155550142",
  "Ring: scam": "+12025550173",
  "Ring: hidden": "anonymous",
};

const REMOTE_EVENTS: Record<string, SipSessionEvent> = {
  Answer: { type: "accepted" },
  "Hang up": { type: "ended", endedBy: "remote" },
  Busy: { type: "ended", endedBy: "remote", statusCode: 486 },
  Fail: { type: "ended", endedBy: "error" },
};

export function OperatorSection({
  fakes: { sip, networkIdentity, network, voipPlatform },
}: {
  fakes: Fakes;
}) {
  const { credentials, sessions, registrationResult } = useStore(sip.store);
  const { wifiName } = useStore(networkIdentity.store);
  const systemCalls = useStore(voipPlatform.store, (state) => state.calls);
  const session = sessions.at(-1);

  function moveTo(locationName: keyof typeof LOCATIONS) {
    networkIdentity.store.setState(LOCATIONS[locationName]);
    network.setNetworkType("wifi");
  }

  return (
    <CardSection
      title="Wi-Fi calls"
      footer="Verify in Operator services on cellular, then turn on Wi-Fi calling. +14155550197 has a basic plan; +14155550198 is not a subscriber."
    >
      <ChoiceRow
        title="Wi-Fi network"
        values={LOCATION_NAMES}
        selectedValue={LOCATION_NAMES.find((name) => LOCATIONS[name].wifiName === wifiName)}
        onSelect={moveTo}
      />
      <ChoiceRow
        title="The gateway’s next answer"
        values={["registered", "refused"]}
        selectedValue={registrationResult}
        onSelect={(result) => sip.store.setState({ registrationResult: result })}
      />
      <View className="flex-row flex-wrap gap-2 p-3">
        {Object.entries(CALLERS).map(([label, fromUser]) => (
          <Button
            key={label}
            label={label}
            variant="tinted"
            isCompact
            isDisabled={!credentials}
            onPress={() => sip.simulateIncomingCall(fromUser)}
          />
        ))}
        {Object.entries(REMOTE_EVENTS).map(([label, event]) => (
          <Button
            key={label}
            label={`Remote: ${label}`}
            variant="tinted"
            isCompact
            isDisabled={!session}
            onPress={() => session?.simulateEvent(event)}
          />
        ))}
      </View>
      {systemCalls.map(({ id, title, subtitle, state, tone }) => (
        <CardRow key={id} title={`In the system: ${title}`} subtitle={joinDetails(subtitle, state, tone)} />
      ))}
    </CardSection>
  );
}
