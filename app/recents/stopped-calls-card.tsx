import { useNavigation } from "@react-navigation/native";

import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { useStoppedCallCounts } from "@/lib/call-log/statistics";
import { formatCount } from "@/lib/text/format";

export function StoppedCallsCard() {
  const navigation = useNavigation();
  const callCount = useStoppedCallCounts().data?.[0];
  if (!callCount) return null;
  return (
    <Card className="mt-1.5">
      <CardRow
        icon="shield"
        tone="success"
        title={`${formatCount(callCount, "spam call")} stopped`}
        subtitle="In the last 7 days"
        onPress={() => navigation.navigate("SpamProtection")}
      />
    </Card>
  );
}
