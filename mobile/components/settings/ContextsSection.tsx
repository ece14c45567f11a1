import { moveInList } from '@gtd/core/actions/ordering';
import { addContext } from '@gtd/core/contexts/edits';
import { useState } from 'react';
import { View } from 'react-native';
import { useList } from '@/hooks/records/useRecords';
import { act } from '@/stores/editing/edits';
import { CONTEXTS } from '@/stores/records/queries';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import AddField from '../lists/AddField';
import NoticeMark from '../notices/NoticeMark';
import Section from '../Section';
import ContextEditor from './ContextEditor';

/** The contexts in their order, to add to, rearrange or open. */
export default function ContextsSection() {
  const contexts = useList(CONTEXTS);
  const [openId, setOpenId] = useState<string | null>(null);

  const moveButton = (id: string, name: string, way: 'up' | 'down', to: number) => (
    <IconButton
      icon={`arrow-${way}`}
      size={14}
      label={`Move ${name} ${way}`}
      disabled={!contexts[to]}
      onPress={() => void act(() => moveInList('context', contexts, id, to))}
    />
  );

  return (
    <Section title="Contexts" icon="tags">
      {contexts.length === 0 ? (
        <AppText variant="small" color="secondary">
          A context is the place or tool that an action needs, such as Phone, Home or Errands.
        </AppText>
      ) : (
        <View>
          {contexts.map(({ id, name, color }, index) => (
            <ListRow
              key={id}
              id={id}
              title={name}
              edge={color}
              onPress={() => setOpenId(id)}
              below={<NoticeMark entity="context" id={id} flush />}
              trailing={
                <>
                  {moveButton(id, name, 'up', index - 1)}
                  {moveButton(id, name, 'down', index + 1)}
                </>
              }
            />
          ))}
        </View>
      )}
      <AddField label="New context" labelAbove draftKey="newContext" add={addContext} />
      {openId && <ContextEditor id={openId} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
