import "./native-mocks";

import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

notifyManager.setNotifyFunction((notify) => act(notify));
configure({ asyncUtilTimeout: 15_000 });

/** These library components set their own state on a timer after they mount, outside any `act`. */
const SELF_UPDATING_COMPONENTS = ["BottomTabView", "ForwardRef(FlashList)", "ViewHolderCollection"];

const printError = console.error;
console.error = (message, ...args) => {
  if (String(message).includes("not wrapped in act") && SELF_UPDATING_COMPONENTS.includes(args[0])) return;
  printError(message, ...args);
};
