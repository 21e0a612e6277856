import "../global.css";

import { createNavigationContainerRef } from "@react-navigation/native";
import { registerRootComponent } from "expo";

import { network } from "@/adapters/common/network";
import type { RouteParams } from "@/app/navigation/area";

import { createFakes } from "./fakes/fakes";
import { launchDevRuntime } from "./launch";
import { devOptions } from "./options";
import { PhoneRoots } from "./simulator/phone-roots";
import { Simulator } from "./simulator/simulator";

const fakes = createFakes(network);
const navigationRef = createNavigationContainerRef<RouteParams>();
const pendingRuntime = launchDevRuntime(fakes);
const getRuntime = () => pendingRuntime;

// Browser tests, and the browser's console, drive the simulated phone through this object.
void pendingRuntime.then((runtime) =>
  Object.assign(globalThis, { ringwell: { fakes, runtime, navigationRef } }),
);

function DevApp() {
  const phone = <PhoneRoots fakes={fakes} getRuntime={getRuntime} navigationRef={navigationRef} />;
  return devOptions.showsSimulator ? <Simulator fakes={fakes}>{phone}</Simulator> : phone;
}

registerRootComponent(DevApp);
