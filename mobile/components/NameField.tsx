import { linesOf } from '@gtd/core/capture/lines';
import { followRecord, storedText } from '@gtd/core/editing/typedText';
import type { Edit } from '@gtd/core/records/edits';
import type { RuleInput } from '@gtd/core/records/reader';
import { useRef } from 'react';
import { useRecordValue } from '@/hooks/records/useRecords';
import { useAccount } from '@/stores/account/account';
import { commit } from '@/stores/editing/edits';
import ValueField from './ValueField';

interface NameFieldProps {
  entity: 'context' | 'project';
  id: string;
  rename(input: RuleInput, name: string): readonly Edit[];
}

const AS_HEADING = { placeholder: 'Name', bare: true, heading: true, wraps: true };

/** A record's name, saved when it is finished. One given elsewhere meanwhile becomes a notice. */
export default function NameField({ entity, id, rename }: NameFieldProps) {
  const { engine } = useAccount();
  const target = { entity, id, field: 'name' };
  const name = useRecordValue((records) => storedText(records, target));
  const begun = useRef({ name, version: 0 });

  function save(typed: string) {
    const basedOn = begun.current.name === name ? undefined : begun.current.version;
    return commit((input) => {
      const edits = rename(input, linesOf(typed).join(' ')).map((edit) => ({ ...edit, basedOn }));
      return followRecord(input.records, target, edits);
    });
  }

  return (
    <ValueField
      label="Name"
      {...(entity === 'project' && AS_HEADING)}
      value={name}
      save={save}
      onBegin={() => (begun.current = { name, version: engine.versionOf(entity, id, 'name') })}
    />
  );
}
