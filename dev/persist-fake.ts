import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";

/** Restores a fake's `store` from the last launch and saves its changes, as a phone's state outlives the app. */
export async function persistFake<State>(name: string, store: StoreApi<State>): Promise<void> {
  const key = `dev/${name}`;
  const savedState = await AsyncStorage.getItem(key);
  if (savedState) store.setState(JSON.parse(savedState));
  const saveState = () => AsyncStorage.setItem(key, JSON.stringify(store.getState()));
  store.subscribe(saveState);
  await saveState();
}
