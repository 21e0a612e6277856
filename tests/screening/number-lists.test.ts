import { startTestPhone } from "../support/test-phone";

const NUMBER = "+12025550143";

test.each([
  { firstList: "allowedNumbers", secondList: "blockedNumbers" },
  { firstList: "blockedNumbers", secondList: "allowedNumbers" },
])(
  "adding a number to $secondList removes its stored entry in $firstList",
  async ({ firstList, secondList }) => {
    const { runtime, restartRuntime } = await startTestPhone();
    await runtime.lists.addNumbers(firstList, [NUMBER]);

    await runtime.lists.addNumbers(secondList, [NUMBER]);

    const state = (await restartRuntime()).lists.store.getState();
    expect([[...state[firstList]], [...state[secondList]]]).toEqual([[], [NUMBER]]);
  },
);
