import { createStore } from "zustand";

export const MAX_DIAL_STRING_LENGTH = 80;

/** The Keypad's input, which links and the call screen can also set. */
export function createKeypad() {
  const store = createStore(() => ({ input: "", openRequestCount: 0 }));

  function setInput(input: string): void {
    store.setState({ input: input.slice(0, MAX_DIAL_STRING_LENGTH) });
  }

  return {
    store,
    setInput,
    /** Shows the Keypad with `input`. It never dials. */
    openKeypad(input: string): void {
      setInput(input);
      store.setState(({ openRequestCount }) => ({ openRequestCount: openRequestCount + 1 }));
    },
  };
}
