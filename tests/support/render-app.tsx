import { createNavigationContainerRef } from "@react-navigation/native";
import { act, render } from "@testing-library/react-native";

import { SingleWindowRoot } from "@/app/roots/single-window-root";

import { startTestPhone } from "./test-phone";

/** Renders both roots on a test phone. It takes `startTestPhone`'s options, and a `tab` or a `route` to open. */
export async function renderApp({ tab = null, route = null, params = undefined, ...phoneOptions } = {}) {
  const phone = await startTestPhone(phoneOptions);
  const navigationRef = createNavigationContainerRef();
  const navigateTo = (name, routeParams?) => act(async () => navigationRef.navigate(name, routeParams));

  render(
    <SingleWindowRoot
      overlay={phone.callPresenter.store}
      getRuntime={async () => phone.runtime}
      navigationRef={navigationRef}
    />,
  );
  await act(async () => {});
  if (tab) await navigateTo("Tabs", { screen: tab });
  if (route) await navigateTo(route, params);

  return {
    ...phone,
    navigateTo,
    /** Rings the phone, and returns the call's ID. */
    ringFrom: (dialString, fields?) =>
      act(async () => phone.telephony.simulateIncomingCall(dialString, fields)),
  };
}
