import { createStore } from "zustand";

import type { AddressBook } from "@/lib/contacts/address-book";
import type { TabRequests } from "@/lib/runtime/tab-requests";

import { createT9IndexStore } from "./t9-index-store";

const MAX_DIAL_STRING_LENGTH = 80;

/** The Keypad's input, which links and the call screen can also set. */
export function createKeypad(addressBook: AddressBook, tabRequests: TabRequests) {
  const store = createStore(() => ({ input: "" }));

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
      tabRequests.requestTab("Keypad");
    },
  };
}
