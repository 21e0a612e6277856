import { getReminder, getSubscriberStatus } from "@/lib/operator/subscriber-status";

const user = { isSubscriber: true, subscriberExpiresAt: new Date(2027, 6, 15, 12).toISOString() };
const getReminderOn = (dayOfJuly) =>
  getReminder(getSubscriberStatus(user, new Date(2027, 6, dayOfJuly, 9).getTime()));

test.each([
  { dayOfJuly: 0, expected: undefined },
  { dayOfJuly: 1, expected: "Your subscriber verification expires in 14 days" },
  { dayOfJuly: 14, expected: "Your subscriber verification expires tomorrow" },
  { dayOfJuly: 15, expected: "Your subscriber verification expires today" },
  { dayOfJuly: 16, expected: "Your subscriber verification has expired" },
])("on day $dayOfJuly the reminder of an expiry on day 15 is $expected", ({ dayOfJuly, expected }) => {
  expect(getReminderOn(dayOfJuly)?.message).toBe(expected);
});

test("the reminder after the expiry is not the one that was dismissed before it", () => {
  expect(getReminderOn(16).id).not.toBe(getReminderOn(14).id);
});

test("a user who never verified gets no reminder", () => {
  expect(getReminder(getSubscriberStatus({ isSubscriber: false, subscriberExpiresAt: null }, 0))).toBeNull();
});
