import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useKeys } from '@/hooks/keys/useKeys';
import { useWide } from '@/hooks/shell/useWide';
import { closeDetail, InDetail, useDetailStore } from '@/stores/shell/detail';
import Sheet from '../Sheet';
import { DETAILS } from './details';

/** Shows the open record: beside its list on the desktop, in a sheet on a phone. */
export default function DetailHost() {
  const { surface, border } = useColors();
  const wide = useWide();
  const detail = useDetailStore((state) => state.detail);
  useKeys({ Escape: detail ? closeDetail : undefined });

  if (!detail) return null;

  const { label, Detail } = DETAILS[detail.entity];
  const content = (
    <InDetail value>
      <Detail key={detail.id} id={detail.id} />
    </InDetail>
  );

  return wide ? (
    <View
      role="complementary"
      aria-label={label}
      style={[styles.pane, { backgroundColor: surface, borderColor: border }]}
    >
      {content}
    </View>
  ) : (
    <Sheet label={label} size="tall" inAddress onClose={closeDetail}>
      {content}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pane: { width: '36%', minWidth: 360, maxWidth: 520, borderLeftWidth: 1 },
});
