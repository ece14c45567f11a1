import { Navigator, useGlobalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWarmUp } from '@/hooks/shell/useWarmUp';
import { useWide } from '@/hooks/shell/useWide';
import { followAddress } from '@/stores/shell/detail';
import AccountPrompts from '../auth/AccountPrompts';
import AboveList from '../AboveList';
import ZoneOffer from '../greenDays/ZoneOffer';
import ReminderStrip from '../reminders/ReminderStrip';
import MoveHost from '../planning/MoveHost';
import ProcessHost from '../process/ProcessHost';
import ToastHost from '../ToastHost';
import WorkBar from '../work/WorkBar';
import DetailHost from './DetailHost';
import KeptScreens from './KeptScreens';
import { placeRouter } from './placeRouter';
import Sidebar from './Sidebar';
import SyncBanner from './SyncBanner';
import TabBar from './TabBar';
import TopBar from './TopBar';

function FollowAddress() {
  const { open } = useGlobalSearchParams<{ open?: string }>();
  useLayoutEffect(() => followAddress(open), [open]);
  return null;
}

/** The frame around every screen behind sign-in. */
export default function AppShell() {
  useWarmUp();
  const wide = useWide();
  const { left, right, bottom } = useSafeAreaInsets();
  const margins = { paddingLeft: left, paddingRight: right, paddingBottom: wide ? bottom : 0 };

  return (
    <Navigator router={placeRouter}>
      <View style={[styles.fill, margins]}>
        <TopBar />
        <AboveList style={styles.banners}>
          <SyncBanner />
          <AccountPrompts />
          <ZoneOffer />
          <ReminderStrip />
        </AboveList>
        <KeyboardAvoidingView behavior="padding" style={styles.columns}>
          {wide && <Sidebar />}
          <View role="main" style={styles.fill}>
            <View style={styles.fill}>
              <KeptScreens />
              <ToastHost />
            </View>
            <WorkBar />
          </View>
          <DetailHost />
        </KeyboardAvoidingView>
        {!wide && <TabBar />}
      </View>
      <FollowAddress />
      <ProcessHost />
      <MoveHost />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banners: { overflow: 'hidden' },
  columns: { flex: 1, flexDirection: 'row' },
});
