import type { Entity } from '../records/types';
import { MINUTE_MS } from '../time/units';
import type { Values } from './fieldGroups';

/** The fields that follow from a record's others: the whole minutes of a work session that has ended. */
export function derivedFields(entity: Entity, { startedAt, endedAt }: Values): Values {
  if (entity !== 'workSession') return {};
  const ended = typeof startedAt === 'string' && typeof endedAt === 'string';
  return {
    minutes: ended ? Math.floor((Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS) : 0,
  };
}
