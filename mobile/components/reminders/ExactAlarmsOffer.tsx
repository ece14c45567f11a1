import { Linking, Platform } from 'react-native';
import AppText from '../AppText';
import Button from '../Button';

const ANDROID_14 = 34;

const openAlarmSettings = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );

/** Leads to Android's switch for exact alarms, which starts off. The app can't read its state. */
export default function ExactAlarmsOffer() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_14) return null;
  return (
    <>
      <AppText variant="small" color="secondary">
        Android may deliver reminders late, unless you allow this app to set alarms and reminders.
      </AppText>
      <Button label="Allow exact times" onPress={() => void openAlarmSettings()} />
    </>
  );
}
