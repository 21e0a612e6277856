import type { AppArea } from "@/app/navigation/area";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ContactDetail: { contactId: string };
      ContactEdit: { contactId?: string; number?: string; name?: string; isBusiness?: boolean };
      AddToContact: { number: string };
      Permissions: undefined;
      QuickReplies: undefined;
      SpeedDial: undefined;
      BlockListImport: undefined;
    }
  }
}

export const contactsArea: AppArea = {};
