import type { DeviceRegistration } from '@gtd/core/wire/accounts';
import { Platform } from 'react-native';

/** This device as the backend knows it. The local push channel is addressed by the device's id. */
export function registrationOf(deviceId: string): DeviceRegistration {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'desktop';
  return { id: deviceId, platform, pushToken: deviceId };
}
