import { createStore } from "zustand";

import type { AddressBook } from "@/lib/contacts/address-book";

import { createT9IndexStore } from "./t9-index-store";

const MAX_DIAL_STRING_LENGTH = 80;

/** The Keypad's input, which links and the call screen can also set. */
export function createKeypad(addressBook: AddressBook) {
  const store = createStore(() => ({ input: "", openRequestCount: 0 }));

  function setInput(input: string): void {
    store.setState({ input: input.slice(0, MAX_DIAL_STRING_LENGTH) });
  }

  return {
    store,
    indexStore: createT9IndexStore(addressBook),
    setInput,
    /** Shows the Keypad with `input`. It never dials. */
    openKeypad(input: string): void {
      setInput(input);
      store.setState(({ openRequestCount }) => ({ openRequestCount: openRequestCount + 1 }));
    },
  };
}
