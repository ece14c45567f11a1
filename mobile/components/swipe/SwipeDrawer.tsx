import { Pressable, StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';
import PulledView from './PulledView';
import { closeSwipe, DIRECT_WIDTH, type SwipeOffer } from './rowSwipe';

interface SwipeDrawerProps {
  offer: SwipeOffer;
}

/** What a swipe pulls over either end of its row. The row stays put, and a tap on it shuts the drawer. */
export default function SwipeDrawer({ offer }: SwipeDrawerProps) {
  const { buttons, width, caption, direct } = offer;
  const colors = useColors();

  return (
    <>
      <Pressable aria-hidden tabIndex={-1} onPress={closeSwipe} style={StyleSheet.absoluteFill} />
      {direct && (
        <PulledView
          aria-hidden
          hiddenBy={-DIRECT_WIDTH}
          style={[styles.end, styles.direct, { backgroundColor: colors.accentFill }]}
        >
          {direct.icon && <Icon name={direct.icon} size={16} color="onFill" />}
          <AppText variant="label" color="onFill">
            {direct.label}
          </AppText>
        </PulledView>
      )}
      <PulledView
        hiddenBy={width}
        style={[styles.end, styles.drawer, { width, backgroundColor: colors.surface }]}
      >
        {caption && (
          <AppText variant="caption" color="secondary" style={styles.caption}>
            {caption}
          </AppText>
        )}
        {buttons.map(({ label, icon, hue = 'accent', run }) => (
          <Tappable
            key={label}
            aria-label={label}
            onPress={() => {
              closeSwipe();
              run();
            }}
            style={[styles.button, { backgroundColor: colors[`${hue}Fill`] }]}
          >
            {icon ? (
              <Icon name={icon} size={16} color="onFill" />
            ) : (
              <AppText variant="label" color="onFill" style={styles.label}>
                {label}
              </AppText>
            )}
          </Tappable>
        ))}
      </PulledView>
    </>
  );
}

const styles = StyleSheet.create({
  end: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  direct: { left: 0, width: DIRECT_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 8 },
  drawer: { right: 0, maxWidth: '100%', padding: 4, gap: 4 },
  caption: { alignSelf: 'center', paddingHorizontal: 2 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touch,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});
