import { BlockListImportScreen } from "@/app/block-list-files/block-list-import-screen";
import { ConversationScreen } from "@/app/messages/conversation-screen";
import { QuickRepliesScreen } from "@/app/messages/quick-replies-screen";
import type { AppArea } from "@/app/navigation/area";
import { PermissionsScreen } from "@/app/permissions/permissions-screen";

import { AddToContactScreen } from "./add-to-contact-screen";
import { ContactDetailScreen } from "./contact-detail-screen";
import { ContactEditScreen } from "./contact-edit-screen";
import { ContactImportScreen } from "./contact-import-screen";
import { ContactsScreen } from "./contacts-screen";
import { SpeedDialPickerScreen } from "./speed-dial-picker-screen";
import { SpeedDialScreen } from "./speed-dial-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ContactDetail: { contactId: string };
      /** Creates a contact unless `contactId` is given. `number` is added to its numbers. */
      ContactEdit: { contactId?: string; number?: string; name?: string; isBusiness?: boolean };
      AddToContact: { number: string };
      ContactImport: undefined;
      Conversation: { number: string };
      Permissions: undefined;
      QuickReplies: undefined;
      SpeedDial: undefined;
      SpeedDialPicker: { digit: string };
      BlockListImport: undefined;
    }
  }
}

export const contactsArea: AppArea = {
  tab: { name: "Contacts", icon: "people", getComponent: () => ContactsScreen },
  screens: {
    ContactDetail: () => ContactDetailScreen,
    ContactEdit: () => ContactEditScreen,
    AddToContact: () => AddToContactScreen,
    ContactImport: () => ContactImportScreen,
    Conversation: () => ConversationScreen,
    Permissions: () => PermissionsScreen,
    QuickReplies: () => QuickRepliesScreen,
    SpeedDial: () => SpeedDialScreen,
    SpeedDialPicker: () => SpeedDialPickerScreen,
    BlockListImport: () => BlockListImportScreen,
  },
};
