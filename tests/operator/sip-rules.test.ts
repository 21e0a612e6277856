import { getEndReason } from "@/lib/sip/end-reason";
import { readInviteCaller } from "@/lib/sip/invite-caller";

test.each([
  { direction: "out", connectedAt: null, endedBy: "remote", statusCode: 486, expected: "busy" },
  { direction: "out", connectedAt: null, endedBy: "remote", statusCode: 603, expected: "declined" },
  { direction: "out", connectedAt: null, endedBy: "remote", statusCode: 480, expected: "noAnswer" },
  { direction: "out", connectedAt: null, endedBy: "remote", statusCode: 403, expected: "failed" },
  { direction: "out", connectedAt: null, endedBy: "local", expected: "cancelled" },
  { direction: "in", connectedAt: null, endedBy: "local", expected: "declined" },
  { direction: "in", connectedAt: null, endedBy: "remote", expected: "missed" },
  { direction: "in", connectedAt: null, endedBy: "timeout", expected: "missed" },
  { direction: "in", connectedAt: null, endedBy: "error", expected: "missed" },
  { direction: "out", connectedAt: null, endedBy: "error", expected: "failed" },
  { direction: "in", connectedAt: 1, endedBy: "remote", expected: "completed" },
  { direction: "out", connectedAt: 1, endedBy: "error", expected: "failed" },
])(
  "an $direction call (connectedAt $connectedAt) ended by $endedBy is $expected",
  ({ direction, connectedAt, expected, ...termination }) => {
    expect(getEndReason({ direction, connectedAt }, termination)).toBe(expected);
  },
);

test.each([
  { fromUser: "+12025550143", expected: { dialString: "+12025550143", presentation: "allowed" } },
  {
    fromUser: "2025550143;phone-context=+1",
    expected: { dialString: "2025550143", presentation: "allowed" },
  },
  { fromUser: "Anonymous", expected: { dialString: "", presentation: "restricted" } },
  { fromUser: "Your Bank", expected: { dialString: "", presentation: "unknown" } },
])("reads the caller $fromUser", ({ fromUser, expected }) => {
  expect(readInviteCaller({ fromUser, assertedIdentity: "" })).toMatchObject(expected);
});

test.each([
  { verstat: "TN-Validation-Passed", expected: "passed" },
  { verstat: "TN-Validation-Failed", expected: "failed" },
  { verstat: "No-TN-Validation", expected: "none" },
])("reads the carrier's verification $verstat", ({ verstat, expected }) => {
  const invite = { fromUser: "+12025550143", assertedIdentity: `<tel:+12025550143;verstat=${verstat}>` };

  expect(readInviteCaller(invite).carrierVerification).toBe(expected);
});
