import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const PREFIX = 'rafta.';
const installation = createAsyncStorage('installation');

/** iOS keeps keychain items when an app is deleted, so a new install could start signed in. */
async function forgetEarlierInstall(): Promise<void> {
  if ((await installation.getItem('marker')) !== null) return;
  for (const service of await getAllGenericPasswordServices()) {
    if (service.startsWith(PREFIX)) await resetGenericPassword({ service });
  }
  await installation.setItem('marker', 'present');
}

/** Null means that there is none. A read that fails throws, and nothing is forgotten. */
export async function readSecret(name: string): Promise<string | null> {
  await forgetEarlierInstall();
  const found = await getGenericPassword({ service: PREFIX + name });
  return found ? found.password : null;
}

export async function writeSecret(name: string, secret: string): Promise<void> {
  await forgetEarlierInstall();
  const written = await setGenericPassword(name, secret, {
    service: PREFIX + name,
    // The lock screen's timer wakes the app while the phone is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!written) throw new Error('The keychain refused a write.');
}
