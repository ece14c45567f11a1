import { InvalidInput } from '@gtd/core/records/validation';
import { BackendError } from '@/services/api/backendError';
import { saveErrorText } from './edits';

/** Why a form's step failed, and the field to show that beside. */
export interface Refusal {
  message: string;
  field?: string;
  /** The backend's name for it. */
  code?: string;
}

/** What a rule, the backend or the device's storage threw, in words for the user. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof BackendError) {
    return { message: error.message, field: error.field, code: error.code };
  }
  return error instanceof InvalidInput
    ? { message: error.message, field: error.field }
    : { message: saveErrorText(error) };
}

/** A refusal's message, if it is about this field. */
export const messageAt = (refusal: Refusal | null | undefined, field: string) =>
  refusal?.field === field ? refusal.message : null;
