import { getLive } from '@gtd/core/records/reader';
import type { Entity } from '@gtd/core/records/types';
import { InvalidInput } from '@gtd/core/records/validation';
import { moveToTrash } from '@/stores/lists/trash';
import type { Detail } from '@/stores/shell/detail';
import type { Rule } from './edits';
import { FieldDraft } from './fieldDraft';

/** A choice made in an editor. It is refused if the record has been deleted under the editor. */
export function unlessDeleted(entity: Entity, id: string, rule: Rule): Rule {
  return (input) => {
    if (!getLive(input.records, entity, id)) throw new InvalidInput('This has been deleted.');
    return rule(input);
  };
}

/** An editor's Delete. What is being typed is saved first, so that Undo brings all of it back. */
export function trashEdited({ entity, id }: Detail): void {
  FieldDraft.saveAll();
  void moveToTrash(entity, id);
}
