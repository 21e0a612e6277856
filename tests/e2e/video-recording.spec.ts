import {
  createToneMicrophone,
  listRecordedTones,
  turnOnAutoRecord,
  waitForRecordedAudio,
} from "../support/browser/call-audio";
import { expect, test } from "../support/browser/fixtures";
import { getNumber, openSignedInPhone, startVideoCall } from "../support/browser/video";

const CALLER_TONE_HZ = 400;
const CALLEE_TONE_HZ = 1_000;

test("the recording of a video call holds both sides, each in its channel", async ({ openPhone }) => {
  const tonesHz = [CALLER_TONE_HZ, CALLEE_TONE_HZ];
  const [caller, callee] = await Promise.all(
    tonesHz.map((toneHz) => openSignedInPhone(openPhone, { preparePage: createToneMicrophone(toneHz) })),
  );
  await turnOnAutoRecord(callee);
  await startVideoCall(caller, getNumber(callee));

  await callee.pressButton("Answer");
  await waitForRecordedAudio(callee, 5);
  await caller.pressButton("End call");

  expect(await listRecordedTones(callee, tonesHz)).toEqual({
    left: [CALLEE_TONE_HZ],
    right: [CALLER_TONE_HZ],
  });
});
