import { AboutScreen } from "@/app/account/about-screen";
import { AccountScreen } from "@/app/account/account-screen";
import { LicensesScreen } from "@/app/account/licenses-screen";
import { ProfileScreen } from "@/app/account/profile-screen";
import type { AppArea } from "@/app/navigation/area";
import { ThemeEditorScreen } from "@/app/themes/theme-editor-screen";
import { ThemesScreen } from "@/app/themes/themes-screen";
import type { Track } from "@/lib/today/music";

import { ClipScreen } from "./clip-screen";
import { TodayScreen } from "./today-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
      Profile: undefined;
      About: undefined;
      Licenses: undefined;
      /** With `contactId`, these two screens set the theme of that contact's calls. */
      Themes: { contactId?: string } | undefined;
      ThemeEditor: { themeId?: string; contactId?: string };
      Clip: { track: Track };
    }
  }
}

export const todayArea: AppArea = {
  tab: { name: "Today", icon: "wb-sunny", getComponent: () => TodayScreen },
  screens: {
    Account: () => AccountScreen,
    Profile: () => ProfileScreen,
    About: () => AboutScreen,
    Licenses: () => LicensesScreen,
    Themes: () => ThemesScreen,
    ThemeEditor: () => ThemeEditorScreen,
    Clip: () => ClipScreen,
  },
};
