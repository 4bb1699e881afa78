import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store"

import type { KeyValueStorage } from "./key-value-storage"

/** On iOS, its values outlive a reinstall of the app. */
export type SecureStore = Pick<KeyValueStorage, "getItem" | "setItem" | "removeItem">

export const expoSecureStore: SecureStore = {
  getItem: getItemAsync,
  // A media command can launch the app while the phone is locked.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
}
