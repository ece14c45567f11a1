import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { askForNotifications, recheckReminders, useReminders } from '@/stores/reminders/reminders';
import Banner from '../Banner';
import Button from '../Button';

const IN_APP_ONLY = 'Notifications are off, so reminders show only in the app.';
const HOW_TO_ENABLE = Platform.select({
  web: "To enable them, select the icon left of the browser's address and allow notifications.",
  default: "To enable them, allow notifications for this app in the phone's settings.",
});

interface PermissionBannerProps {
  /** The state of the permission in which it shows. */
  when: 'askable' | 'denied';
}

/** Says that notifications are off, and how to turn them on. */
export default function PermissionBanner({ when }: PermissionBannerProps) {
  const permission = useReminders((state) => state.permission);
  useEffect(recheckReminders, []);

  if (permission !== when) return null;
  if (when === 'askable') {
    return (
      <Banner icon="bell-slash" hue="accent" text={IN_APP_ONLY}>
        <Button label="Enable notifications" look="plain" onPress={askForNotifications} />
      </Banner>
    );
  }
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
