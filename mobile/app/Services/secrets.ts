import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, so that reminders can be refilled in the background.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name: string): Promise<string | null> =>
  SecureStore.getItemAsync(name, OPTIONS);

export const writeSecret = (name: string, value: string | null): Promise<void> =>
  value === null
    ? SecureStore.deleteItemAsync(name, OPTIONS)
    : SecureStore.setItemAsync(name, value, OPTIONS);
