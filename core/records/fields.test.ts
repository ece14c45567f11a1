import { afterEach, expect, test, vi } from 'vitest';
import { LIMITS } from '../limits';
import { isTimeZone } from './fields';
import { FIELD_SCHEMAS } from './schemas';

afterEach(() => void vi.restoreAllMocks());

function checkHistory(zoneAt: (at: number) => string) {
  const lookUps = vi.spyOn(Intl, 'DateTimeFormat');
  const greenHistory = Array.from({ length: LIMITS.greenHistory }, (_, at) => {
    return {
      since: new Date(at).toISOString(),
      rule: 'manual',
      threshold: 1,
      timezone: zoneAt(at),
    };
  });
  const { success } = FIELD_SCHEMAS.user.safeParse({ timezone: 'UTC', greenHistory });
  return { success, lookUps: lookUps.mock.calls.length };
}

test('the longest history looks each zone up once, in whatever letter case', () => {
  const { success, lookUps } = checkHistory((at) => (at % 2 ? 'Asia/Tokyo' : 'ASIA/tokyo'));
  expect(success).toBe(true);
  expect(lookUps).toBeLessThanOrEqual(2);
});

test('a history of unknown zones is refused at the first', () => {
  const { success, lookUps } = checkHistory((at) => `Mars/Crater${at}`);
  expect(success).toBe(false);
  expect(lookUps).toBeLessThanOrEqual(2);
});

test('a look-alike of a known zone is unknown', () => {
  expect(isTimeZone('Asia/Kolkata')).toBe(true);
  expect(isTimeZone('Asia/\u212Aolkata')).toBe(false);
});
