import { movesDueDate } from '@gtd/core/actions/planning';
import { whole } from '@gtd/core/records/reader';
import { StyleSheet, View } from 'react-native';
import { useKeys } from '@/hooks/keys/useKeys';
import { useRecordValue } from '@/hooks/records/useRecords';
import { useColors } from '@/hooks/shell/useColors';
import { useToday } from '@/hooks/shell/useToday';
import { useWide } from '@/hooks/shell/useWide';
import { closeMoveMenu, moveItems, useMoveMenu } from '@/stores/actions/planning';
import { dropValues } from '@/stores/editing/typedValue';
import { countOf, formatWeekday } from '@/utils/format';
import AppText from '../AppText';
import DateField from '../DateField';
import FormField from '../FormField';
import Icon, { type IconName } from '../Icon';
import Panel from '../Panel';
import Tappable from '../Tappable';
import { dayChoices, todayChoice } from './choices';

interface MoveMenuProps {
  ids: readonly string[];
  all?: boolean;
}

interface Choice {
  label: string;
  key: string;
  icon?: IconName;
  date?: string;
  run(): void;
}

function choose({ run }: Choice) {
  dropValues();
  closeMoveMenu();
  run();
}

function Entry({ choice }: { choice: Choice }) {
  const { raised, border } = useColors();
  const wide = useWide();
  const { label, key, icon = 'calendar-o', date } = choice;
  return (
    <Tappable
      aria-label={label}
      onPress={() => choose(choice)}
      style={[styles.entry, { borderColor: border }]}
    >
      <Icon name={icon} size={16} color="accentText" />
      <View style={styles.words}>
        <AppText variant="row">{label}</AppText>
        {date && (
          <AppText variant="small" color="secondary">
            {formatWeekday(date)}
          </AppText>
        )}
      </View>
      {wide && (
        <AppText variant="caption" style={[styles.key, { backgroundColor: raised }]}>
          {key.toUpperCase()}
        </AppText>
      )}
    </Tappable>
  );
}

/** The days that one item, or all overdue actions, can be moved to. */
export default function MoveMenu({ ids, all }: MoveMenuProps) {
  const today = useToday();
  const found = useRecordValue((records) => whole<'item'>(records.get('item', ids[0] ?? '')));
  const item = all ? undefined : found;
  const gone = !all && (item?.status !== 'open' || item.deleted);
  const plan = item && todayChoice(item, today);
  const days = dayChoices(ids, today);
  const choices = gone ? [] : [...days, ...(plan ? [plan] : [])];
  useKeys(Object.fromEntries(choices.map((choice) => [choice.key, () => choose(choice)])));

  async function moveTo(date: string | null) {
    if (!date) return;
    await moveItems(ids, date);
    if (useMoveMenu.getState()?.ids === ids) closeMoveMenu();
  }

  return (
    <Panel
      title={item?.title ?? `Move ${countOf(ids.length, 'overdue action')}`}
      onClose={closeMoveMenu}
    >
      {gone ? (
        <AppText color="secondary">This was finished or deleted on another device.</AppText>
      ) : (
        <>
          {plan && <Entry choice={plan} />}
          <FormField label={!item || movesDueDate(item, today) ? 'Due' : 'Plan for'}>
            <View style={styles.days}>
              {days.map((choice) => (
                <Entry key={choice.key} choice={choice} />
              ))}
            </View>
          </FormField>
          <DateField label="Another date" value={null} onChange={moveTo} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  days: { gap: 6 },
  entry: {
    minHeight: 48,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: 8,
    borderWidth: 1,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  key: { minWidth: 24, paddingVertical: 3, borderRadius: 4, textAlign: 'center' },
});
