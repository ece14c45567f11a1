import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import { PROJECT_STATUS_NAMES } from '@gtd/core/words';

const STATUSES = FIELD_SCHEMAS.project.shape.status.unwrap().options;

/** A project's statuses, as choices. */
export const PROJECT_STATUSES = STATUSES.map((value) => ({
  value,
  label: PROJECT_STATUS_NAMES[value],
}));
