// Babel writes this into what it compiles. expo-router, which it skips, reads it as it runs.
Object.assign(process.env, { EXPO_OS: require('react-native').Platform.OS });

// Stand-ins for the native modules that no test machine has. The rest come with jest-expo.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

// The share sheet: tests put what it sends into `received`.
jest.mock('expo-sharing', () => {
  const received = [];
  return {
    received,
    shareAsync: jest.fn(),
    getSharedPayloads: () => [...received],
    clearSharedPayloads: () => void received.splice(0),
  };
});

// The phone is in airplane mode.
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

// The system's notifications: tests read `system`, and set its permission.
jest.mock('expo-notifications', () => {
  const system = { permission: { status: 'granted', canAskAgain: true }, scheduled: new Map() };
  const subscribe = () => ({ remove() {} });
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    system,
    getPermissionsAsync: async () => system.permission,
    requestPermissionsAsync: jest.fn(async () => system.permission),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: async (request) => system.scheduled.set(request.identifier, request),
    getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier) => system.scheduled.delete(identifier),
    getPresentedNotificationsAsync: async () => [],
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: subscribe,
    addNotificationResponseReceivedListener: jest.fn(subscribe),
  };
});

// Android's date and time dialogs, which the picker looks up as it loads.
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`,
    () => ({
      open: jest.fn(async () => ({ action: 'dismissedAction' })),
      dismiss: jest.fn(async () => true),
    }),
  );
}

// The phone's clock settings: tests set them in `phone`.
jest.mock('expo-localization', () => {
  const actual = jest.requireActual('expo-localization');
  const phone = { uses24hourClock: false };
  return { ...actual, phone, getCalendars: () => [{ ...actual.getCalendars()[0], ...phone }] };
});
