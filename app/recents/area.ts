import type { AppArea } from "@/app/navigation/area";

import { RecentsScreen } from "./recents-screen";

export const recentsArea: AppArea = {
  tab: { name: "Recents", icon: "history", getComponent: () => RecentsScreen },
};
