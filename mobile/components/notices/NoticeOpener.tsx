import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { hushStaleWrite } from '@/stores/sync/notices';
import { SIZES } from '@/utils/theme';
import Tappable from '../Tappable';
import NoticeSheet from './NoticeSheet';

interface NoticeOpenerProps {
  ids: readonly string[];
  label: string;
  tinted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that opens notices. It draws their sheet itself: iOS stacks only nested sheets. */
export default function NoticeOpener({ ids, label, tinted, style, children }: NoticeOpenerProps) {
  const { amberTint } = useColors();
  const [open, setOpen] = useState(false);

  function show() {
    hushStaleWrite();
    setOpen(true);
  }

  return (
    <>
      <Tappable
        aria-label={label}
        onPress={show}
        style={[styles.button, tinted && { backgroundColor: amberTint }, style]}
      >
        {children}
      </Tappable>
      {open && <NoticeSheet ids={ids} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touch, flexDirection: 'row', alignItems: 'center' },
});
