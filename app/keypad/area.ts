import type { AppArea } from "@/app/navigation/area";

import { KeypadScreen } from "./keypad-screen";

export const keypadArea: AppArea = {
  tab: { name: "Keypad", icon: "dialpad", getComponent: () => KeypadScreen },
};
