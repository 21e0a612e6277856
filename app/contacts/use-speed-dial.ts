import { useNavigation } from "@react-navigation/native";

import { useToast } from "@/components/ui/toast";
import { useDialer } from "@/hooks/use-dialer";
import { useRuntime } from "@/lib/runtime/context";

/** Returns the handler of a long press on the Keypad's `digit`, 2 to 9. */
export function useSpeedDial(): (digit: string) => void {
  const navigation = useNavigation();
  const { speedDial } = useRuntime().contacts;
  const placeCall = useDialer();
  const showToast = useToast();

  return (digit) => {
    const number = speedDial.store.getState().numbersByKey[digit];
    if (number) return placeCall(number);
    showToast({
      message: `No speed dial on ${digit}`,
      action: { label: "Set up", onPress: () => navigation.navigate("SpeedDialPicker", { digit }) },
    });
  };
}
