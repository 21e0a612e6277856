import { TabScreen } from "@/components/tab-screen";
import { EmptyState } from "@/components/ui/empty-state";

export function KeypadScreen() {
  return (
    <TabScreen title="Ringwell">
      <EmptyState icon="dialpad" title="Keypad" message="Dial a number" />
    </TabScreen>
  );
}
