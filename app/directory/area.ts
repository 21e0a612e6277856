import { DirectionsScreen } from "@/app/maps/directions-screen";
import { AuditLogScreen } from "@/app/moderation/audit-log-screen";
import { ModerationScreen } from "@/app/moderation/moderation-screen";
import type { AppArea } from "@/app/navigation/area";

import { BusinessEditScreen } from "./business-edit-screen";
import { BusinessScreen } from "./business-screen";
import { DirectoryScreen } from "./directory-screen";
import { MyEditsScreen } from "./my-edits-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AuditLog: undefined;
      Business: { businessId: string };
      /** Without `businessId`, it adds a listing, which starts with `number` and `name`. */
      BusinessEdit: { businessId?: string; number?: string; name?: string };
      Directions: { businessId: string };
      Moderation: undefined;
      MyEdits: undefined;
    }
  }
}

export const directoryArea: AppArea = {
  tab: { name: "Directory", icon: "storefront", getComponent: () => DirectoryScreen },
  screens: {
    AuditLog: () => AuditLogScreen,
    Business: () => BusinessScreen,
    BusinessEdit: () => BusinessEditScreen,
    Directions: () => DirectionsScreen,
    Moderation: () => ModerationScreen,
    MyEdits: () => MyEditsScreen,
  },
};
