import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useKeys } from '@/hooks/keys/useKeys';
import { setSingleKeys, useSingleKeys } from '@/stores/shell/keyboard';
import AppText from '../AppText';
import Button from '../Button';
import Panel from '../Panel';
import { KEY_GROUPS } from './keyMap';

interface KeyHelpProps {
  onClose(): void;
}

/** The list of keys. */
export default function KeyHelp({ onClose }: KeyHelpProps) {
  const { raised } = useColors();
  const singleKeys = useSingleKeys();
  useKeys({ '?': onClose });

  return (
    <Panel title="Keyboard shortcuts" onClose={onClose}>
      {Object.entries(KEY_GROUPS).map(([group, entries]) => (
        <View key={group} style={styles.group}>
          <AppText variant="strong" role="heading" aria-level={3}>
            {group}
          </AppText>
          <View role="list" style={styles.entries}>
            {entries.map(([does, ...keys]) => (
              <View key={does} role="listitem" style={styles.entry}>
                <AppText variant="small" style={styles.does}>
                  {does}
                </AppText>
                {keys.map((key) => (
                  <AppText
                    key={key}
                    variant="caption"
                    style={[styles.key, { backgroundColor: raised }]}
                  >
                    {key}
                  </AppText>
                ))}
              </View>
            ))}
          </View>
        </View>
      ))}
      <Button
        label={singleKeys ? 'Turn single keys off' : 'Turn single keys on'}
        onPress={() => setSingleKeys(!singleKeys)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  entries: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 6 },
  entry: { width: '47%', minWidth: 240, flexDirection: 'row', alignItems: 'center', gap: 4 },
  does: { flex: 1 },
  key: {
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 4,
    textAlign: 'center',
  },
});
