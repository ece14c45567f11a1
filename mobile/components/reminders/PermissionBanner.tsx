import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { askForNotifications, recheckReminders, useReminders } from '@/stores/reminders';
import Banner from '../Banner';
import Button from '../Button';

const IN_APP_ONLY = 'Notifications are off, so reminders show only in the app.';
const HOW_TO_ENABLE = Platform.select({
  web: "To enable them, select the icon left of the browser's address and allow notifications.",
  default: "To enable them, allow notifications for this app in the phone's settings.",
});

/** Says that notifications are off, and how to turn them on. Nothing while they are allowed. */
export default function PermissionBanner() {
  const permission = useReminders((state) => state.permission);
  useEffect(recheckReminders, []);

  if (permission === 'askable') {
    return (
      <Banner icon="bell-slash" hue="accent" text={IN_APP_ONLY}>
        <Button label="Enable notifications" look="plain" onPress={askForNotifications} />
      </Banner>
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Banner icon="bell-slash" text={`${IN_APP_ONLY} ${HOW_TO_ENABLE}`}>
      {Platform.OS !== 'web' && (
        <Button
          label="Open settings"
          look="plain"
          hue="amber"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Banner>
  );
}
