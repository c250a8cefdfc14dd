import AsyncStorage from '@react-native-async-storage/async-storage';

import { createClientId } from './clientId';
import { DEVICE_ID_KEY } from './storageKeys';

/** Returns the id of this installation, which the server's wrong-code limit counts by. */
export async function getDeviceId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = createClientId();
  await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
