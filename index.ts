import "./global.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";
import { AppRegistry } from "react-native";

import { createCommonAdapters } from "@/adapters/common";
import { createContactsAdapters } from "@/adapters/contacts";
import { createDirectoryAdapters } from "@/adapters/directory";
import { createOperatorAdapters } from "@/adapters/operator";
import { createRecordingsAdapters } from "@/adapters/recordings";
import { createSystemAdapters } from "@/adapters/system";
import { createTodayAdapters } from "@/adapters/today";
import { createVideoAdapters } from "@/adapters/video";
import { CallWindow, MainWindow } from "@/app/roots/activity-windows";
import { CallRoot } from "@/app/roots/call-root";
import { MainRoot } from "@/app/roots/main-root";
import { SingleWindowRoot } from "@/app/roots/single-window-root";
import { runInBackground } from "@/lib/runtime/background";
import { createRuntimeLoader } from "@/lib/runtime/runtime-loader";

const services = {
  ...createCommonAdapters(),
  ...createSystemAdapters(),
  ...createContactsAdapters(),
  ...createDirectoryAdapters(),
  ...createRecordingsAdapters(),
  ...createVideoAdapters(),
  ...createOperatorAdapters(),
  ...createTodayAdapters(),
};
const getRuntime = createRuntimeLoader(services);
const { overlay } = services.callPresenter;

// A headless task starts JavaScript without mounting a root, so the runtime starts here.
runInBackground(getRuntime());

// Metro inlines imports, so each root's code is loaded only when that root first renders.
function MainApp() {
  return overlay
    ? createElement(SingleWindowRoot, { getRuntime, overlay })
    : createElement(MainWindow, null, createElement(MainRoot, { getRuntime }));
}

function CallApp() {
  return createElement(CallWindow, null, createElement(CallRoot, { getRuntime }));
}

registerRootComponent(MainApp);
AppRegistry.registerComponent("RingwellCall", () => CallApp);
