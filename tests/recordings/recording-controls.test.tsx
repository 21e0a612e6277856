import { act, screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { connectCall, installFakeClock, waitSeconds } from "./support";

installFakeClock();

describe("during a call", () => {
  async function startCall(options = {}) {
    const phone = await renderApp(options);
    await act(() => connectCall(phone));
    return phone;
  }
  const pressRecord = () => pressControl("switch", "Record");

  test("shows the indicator while recording", async () => {
    await startCall();

    await pressRecord();
    await pressButton("I understand");

    expect(await screen.findByLabelText("Recording this call")).toBeVisible();
  });

  test("explains consent only once", async () => {
    await startCall();
    await pressRecord();
    await pressButton("I understand");
    await waitSeconds(1);
    await pressRecord();
    await waitSeconds(1);

    await pressRecord();

    expect(await screen.findByLabelText("Recording this call")).toBeVisible();
  });

  test("explains a missing permission instead of recording", async () => {
    await startCall({ permissions: { microphone: "denied" } });

    await pressRecord();

    expect(await screen.findByText("Allow the microphone to record calls.")).toBeVisible();
  });

  test("shows the unsupported-handset notice only once", async () => {
    const { cellularCapture, runtime } = await startCall();
    cellularCapture.store.setState({ handsetType: "silent" });
    await act(() => runtime.recordings.settings.save({ hasSeenConsentNotice: true }));
    await pressRecord();
    await waitSeconds(7);
    await pressButton("OK");

    await pressRecord();
    await waitSeconds(7);

    expect(screen.getByText("Not recording: no call audio")).toBeVisible();
    expect(screen.queryByText("This phone can’t record calls")).toBeNull();
  });
});

describe("Settings", () => {
  test("turns on auto-record after the consent notice", async () => {
    await renderApp({ route: "Settings" });

    await pressControl("switch", "Record all calls");
    await pressButton("I understand");

    expect(await screen.findByRole("switch", { name: "Record all calls", checked: true })).toBeVisible();
  });

  test("leaves automatic transcripts off when the user declines the upload", async () => {
    await renderApp({ route: "Settings", user: true });

    await pressControl("switch", "Automatic transcripts");
    await pressButton("Cancel");

    expect(screen.getByRole("switch", { name: "Automatic transcripts" })).not.toBeChecked();
  });
});
