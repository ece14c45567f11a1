import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addDaysTo, addMonthsTo, daysBetween, monthLength } from './dates';
import { dateInZone, instantAt, nextDateBoundary, startOfDate, wallClock } from './zone';
import { keepSameTime, parseZone } from './zoneNames';

const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instant = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2040, 0) });
const iso = (at: number) => new Date(at).toISOString();
const readClock = (at: number, timeZone: string) => {
  const [date, time] = new Date(at).toLocaleString('sv-SE', { timeZone }).split(' ');
  return { date, time: time!.slice(0, 5) };
};

afterEach(() => {
  vi.unstubAllGlobals();
  vi.unstubAllEnvs();
});

describe('time zones', () => {
  it('reads the clock as Intl does, in every zone', () => {
    fc.assert(
      fc.property(instant, zone, (at, name) => {
        const clock = readClock(at, name);
        expect(wallClock(iso(at), name)).toEqual(clock);
        expect(dateInZone(iso(at), name)).toBe(clock.date);
        expect(wallClock(instantAt(clock.date!, clock.time, name), name)).toEqual(clock);
      }),
      { numRuns: 300 },
    );
  });

  it.each([
    ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
    ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
    ['2027-11-07', '02:00', 'America/New_York', '2027-11-07T07:00:00.000Z'],
    ['2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45:00.000Z'],
    ['2027-01-01', '00:00', 'Asia/Kathmandu', '2026-12-31T18:15:00.000Z'],
  ])('puts %s %s in %s at %s', (date, time, name, expected) => {
    expect(instantAt(date, time, name)).toBe(expected);
  });

  it('starts a day whose midnight is skipped at the clock change', () => {
    const start = startOfDate('2027-09-05', 'America/Santiago');
    expect(wallClock(start, 'America/Santiago')).toEqual({ date: '2027-09-05', time: '01:00' });
    expect(iso(nextDateBoundary(Date.parse(start) - 1, 'America/Santiago'))).toBe(start);
  });

  it('is right where Intl lacks longOffset, hourCycle and formatToParts', async () => {
    const Full = Intl.DateTimeFormat;
    class Reduced {
      format;
      constructor(locale: string, { hourCycle, ...options }: Intl.DateTimeFormatOptions) {
        if (options.timeZoneName?.endsWith('Offset')) throw new RangeError('timeZoneName');
        this.format = new Full(locale, options).format;
      }
    }
    vi.stubGlobal('Intl', { DateTimeFormat: Reduced });
    vi.resetModules();
    const reduced = await import('./zone');

    for (const name of ['Pacific/Chatham', 'America/St_Johns', 'Europe/London', 'UTC']) {
      for (let at = Date.UTC(2027, 0); at < Date.UTC(2028, 0); at += 77 * 3_600_000) {
        expect(reduced.wallClock(iso(at), name)).toEqual(readClock(at, name));
      }
    }
    expect(reduced.startOfDate('2027-11-08', 'America/New_York')).toBe('2027-11-08T05:00:00.000Z');
  });
});

describe('dates', () => {
  it.each(['Pacific/Apia', 'America/Santiago', 'Asia/Tokyo'])(
    'are the same on a device in %s',
    (name) => {
      vi.stubEnv('TZ', name);
      expect(addDaysTo('2011-12-29', 1)).toBe('2011-12-30');
      expect(addMonthsTo('2027-01-31', 1)).toBe('2027-02-28');
      expect(addMonthsTo('2028-03-31', -1)).toBe('2028-02-29');
      expect(daysBetween('2027-09-06', '2027-09-04')).toBe(-2);
      expect(monthLength('2027-09-05')).toBe(30);
    },
  );
});

describe('zone names', () => {
  it.each([
    [' europe / berlin ', 'Europe/Berlin'],
    ['los angeles', 'America/Los_Angeles'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
    ['KYIV', 'Europe/Kyiv'],
    ['utc', 'UTC'],
  ])('reads %j as %s', (typed, name) => {
    expect(parseZone(typed)).toBe(name);
  });

  it.each(['', 'Atlantis', '+05:30'])('refuses %j, with an example', (typed) => {
    expect(() => parseZone(typed)).toThrow('such as Europe/Berlin');
  });

  it('tells two names for one clock from zones that part in summer', () => {
    const winter = '2027-01-11T12:00:00.000Z';
    expect(keepSameTime('Asia/Kolkata', 'Asia/Calcutta', winter)).toBe(true);
    expect(keepSameTime('Europe/London', 'UTC', winter)).toBe(false);
  });
});
