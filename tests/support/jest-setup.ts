import "./native-mocks";

import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

notifyManager.setNotifyFunction((notify) => act(notify));
configure({ asyncUtilTimeout: 15_000 });

// The tab navigator sets its own state on a 32 ms timer after each mount and tab change, outside any `act`.
const printError = console.error;
console.error = (message, ...args) => {
  if (String(message).includes("not wrapped in act") && args[0] === "BottomTabView") return;
  printError(message, ...args);
};
