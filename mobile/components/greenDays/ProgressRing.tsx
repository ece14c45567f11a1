import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/hooks/shell/useColors';

interface ProgressRingProps {
  /** From 0 to 1. */
  share: number;
  size: number;
  stroke: number;
}

/** An arc that grows clockwise from the top, drawn behind its parent's content. */
export default function ProgressRing({ share, size, stroke }: ProgressRingProps) {
  const colors = useColors();
  const middle = size / 2;
  const ring = {
    cx: middle,
    cy: middle,
    r: middle - stroke / 2,
    strokeWidth: stroke,
    fill: 'none',
  };
  const length = 2 * Math.PI * ring.r;
  return (
    <Svg width={size} height={size} style={styles.ring} aria-hidden>
      <Circle {...ring} stroke={colors.raised} />
      {share > 0 && (
        <Circle
          {...ring}
          stroke={colors.greenFill}
          strokeLinecap="round"
          strokeDasharray={[length * share, length]}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
