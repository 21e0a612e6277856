import type { AppArea } from "@/app/navigation/area";

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      OperatorServices: undefined;
    }
  }
}

export const operatorArea: AppArea = {};
