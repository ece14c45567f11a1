import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useLayer } from '@/hooks/shell/useLayer';
import { topLayer, useLayers } from '@/stores/shell/layers';
import { runToastAction, TOAST_SLOTS, useToasts } from '@/stores/shell/toasts';
import { SIZES } from '@/utils/theme';
import AppText from './AppText';
import Tappable from './Tappable';

interface ToastHostProps {
  /** Over a sheet, whose buttons are at the bottom. */
  atTop?: boolean;
}

/** Draws the toasts, if its layer is the top one. */
export default function ToastHost({ atTop }: ToastHostProps) {
  const colors = useColors();
  const toasts = useToasts();
  const layer = useLayer();
  const onTop = useLayers((layers) => topLayer(layers) === layer);

  return (
    <View aria-live="polite" style={[styles.host, atTop ? styles.top : styles.bottom]}>
      {TOAST_SLOTS.map((slot) => {
        const toast = onTop && toasts[slot];
        if (!toast) return null;
        return (
          <View key={slot} style={[styles.toast, { backgroundColor: colors.toast }]}>
            <AppText
              variant="small"
              color="onFill"
              numberOfLines={4}
              style={[styles.message, atTop && styles.tight]}
            >
              {toast.message}
            </AppText>
            {toast.action && (
              <Tappable onPress={() => runToastAction(slot)} style={styles.action}>
                <AppText variant="label" color="toastAction">
                  {toast.action.label}
                </AppText>
              </Tappable>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    zIndex: 2,
    left: 16,
    right: 16,
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  top: { top: -36 },
  bottom: { bottom: 12 },
  toast: {
    maxWidth: '100%',
    minHeight: SIZES.touch,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: {
    flexShrink: 1,
    minWidth: 0,
    maxWidth: 440,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  // Two lines must not reach down over the sheet's Close button.
  tight: { paddingVertical: 4 },
  action: {
    minHeight: SIZES.touch,
    paddingHorizontal: 16,
    justifyContent: 'center',
    borderRadius: 12,
  },
});
