import type { AppArea } from "@/app/navigation/area";

import { SignInScreen } from "./sign-in-screen";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
    }
  }
}

export const signInArea: AppArea = { screens: { SignIn: () => SignInScreen } };
