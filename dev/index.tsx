import "../global.css";

import { createNavigationContainerRef } from "@react-navigation/native";
import { registerRootComponent } from "expo";

import { network } from "@/adapters/common/network";
import type { RouteParams } from "@/app/navigation/area";
import { SingleWindowRoot } from "@/app/roots/single-window-root";

import { createFakes } from "./fakes/fakes";
import { setFontScale } from "./font-scale";
import { launchDevRuntime } from "./launch";
import { devOptions } from "./options";
import { Simulator } from "./simulator/simulator";
import { acquireTabLock, TabLockGate } from "./tab-lock";

const fakes = createFakes(network);
const navigationRef = createNavigationContainerRef<RouteParams>();
const pendingRuntime = acquireTabLock().then(() => launchDevRuntime(fakes));
const getRuntime = () => pendingRuntime;

// Browser tests, and the browser's console, drive the simulated phone through this object.
void pendingRuntime.then((runtime) =>
  Object.assign(globalThis, { ringwell: { fakes, runtime, navigationRef, setFontScale } }),
);

function DevApp() {
  const phone = (
    <TabLockGate>
      <SingleWindowRoot
        overlay={fakes.callPresenter.store}
        getRuntime={getRuntime}
        navigationRef={navigationRef}
      />
    </TabLockGate>
  );
  return devOptions.showsSimulator ? <Simulator fakes={fakes}>{phone}</Simulator> : phone;
}

registerRootComponent(DevApp);
