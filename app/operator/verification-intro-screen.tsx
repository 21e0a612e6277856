import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Illustration } from "@/components/ui/illustration";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { useNetworkType } from "@/hooks/use-network-type";

import { useOwnNumber } from "./use-own-number";
import { useStartVerification } from "./use-start-verification";
import { VerificationError } from "./verification-error";

export function VerificationIntroScreen({ isExpired }: { isExpired: boolean }) {
  const ownNumber = useOwnNumber();
  const isOnMobileData = useNetworkType() === "cellular";
  const isShortScreen = useIsShortScreen();
  const verification = useStartVerification();

  const footer = (
    <>
      {verification.isError && <VerificationError error={verification.error} />}
      <Button
        label="Text me a code"
        isLoading={verification.isPending}
        onPress={() => verification.mutate()}
      />
    </>
  );

  return (
    <Screen title="Operator services" footer={footer}>
      <ScreenScrollView>
        <View className="items-center gap-2 px-6 pb-3 pt-2">
          {!isShortScreen && <Illustration icon="sim-card" tone={isExpired ? "warning" : "primary"} />}
          <Text role="heading" variant="title" className="pt-2 text-center">
            {isExpired ? "Your verification has expired" : "Verify your subscription"}
          </Text>
          <Text color="muted" className="text-center">
            {isExpired
              ? "Verify again to get your subscriber services back. Your settings are still here."
              : "Subscribers can call over Wi-Fi, at home and abroad, and look up their plan."}
          </Text>
        </View>
        <CardSection footer="Verification lasts 180 days.">
          <CardRow
            icon={isOnMobileData ? "check" : "signal-cellular-alt"}
            tone={isOnMobileData ? "success" : "warning"}
            title={isOnMobileData ? "You’re on mobile data" : "Switch to mobile data"}
            subtitle={
              isOnMobileData ? "This shows that your SIM is in this phone" : "Turn Wi-Fi off for a minute"
            }
          />
          <CardRow icon="sms" title="Enter the code we text you" subtitle={`It goes to ${ownNumber}`} />
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}
