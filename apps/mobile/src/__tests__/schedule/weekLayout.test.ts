import { minuteOfDay } from '@center/core';
import * as fc from 'fast-check';

import { layOutWeek, offsetOf } from '@utils/weekLayout';

const WEEK = { monday: '2027-03-08', zone: 'Europe/Madrid' };

const at = (time, duration_min = 60, day = '08') => ({
  starts_at: `2027-03-${day}T${time}:00+01:00`,
  duration_min,
});
const layOut = (classes, maxLanes = 1) => layOutWeek(classes, { ...WEEK, maxLanes });
const hoursOf = ({ rows }) => rows.map(({ from, to }) => `${from}-${to}`);

describe('the hours', () => {
  it('run from the first class to the last, and fold a long gap', () => {
    const layout = layOut([at('10:00', 90), at('18:00', 60, '12')]);
    expect(hoursOf(layout)).toEqual(['10-11', '11-12', '12-18', '18-19']);
    expect(layout.rows[2].height).toBeLessThan(layout.rows[0].height);
  });

  it('keep a single empty hour at its full height', () => {
    const { rows } = layOut([at('10:00'), at('12:00')]);
    expect(rows.map(({ height }) => height)).toEqual([64, 64, 64]);
  });

  it('place now between the classes, inside a fold, or nowhere', () => {
    const { rows } = layOut([at('10:00'), at('17:00')]);
    expect(offsetOf(rows, 10 * 60 + 30)).toBe(32);
    expect(offsetOf(rows, 14 * 60)).toBe(64 + 18);
    expect(offsetOf(rows, 9 * 60)).toBeNull();
    expect(offsetOf(rows, 19 * 60)).toBeNull();
  });

  it('are the center’s, also on the day its clocks go forward', () => {
    expect(minuteOfDay('2027-03-28T08:00:00Z', WEEK.zone)).toBe(10 * 60);
    const [block] = layOut([{ starts_at: '2027-03-08T23:30:00Z', duration_min: 60 }]).blocks;
    expect(block.day).toBe(1);
  });

  it('stop at midnight for a class that runs past it', () => {
    expect(hoursOf(layOut([at('23:00', 120)]))).toEqual(['23-24']);
  });
});

describe('simultaneous classes', () => {
  const evening = [at('18:00', 90), at('18:00'), at('19:00'), at('20:00')];

  it('stand side by side where there is room, reusing a lane that is free again', () => {
    const lanes = layOut(evening, 2).blocks.map(({ lane, lanes }) => `${lane + 1}/${lanes}`);
    expect(lanes).toEqual(['1/2', '2/2', '2/2', '1/1']);
  });

  it('share a block where there is none, but only with classes that are on at once', () => {
    const blocks = layOut(evening, 1).blocks.map(({ classes }) => classes);
    expect(blocks).toEqual([[evening[0], evening[1]], [evening[2]], [evening[3]]]);
  });
});

it('draws any week with each class once, in a block that can be tapped and covers no other', () => {
  const anyClass = fc
    .record({
      slot: fc.integer({ min: 0, max: 7 * 288 - 1 }),
      duration_min: fc.integer({ min: 15, max: 240 }),
    })
    .map(({ slot, duration_min }) => ({
      starts_at: new Date(Date.parse(at('00:00').starts_at) + slot * 300_000).toISOString(),
      duration_min,
    }));
  const anyWeek = fc.array(anyClass, { maxLength: 150, size: 'max' });
  const covers = (a, b) =>
    a.day === b.day &&
    Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top) > 0.01 &&
    (a.lanes !== b.lanes || a.lane === b.lane);

  fc.assert(
    fc.property(anyWeek, fc.integer({ min: 1, max: 3 }), (classes, maxLanes) => {
      const { blocks } = layOut(classes, maxLanes);
      const drawn = blocks.flatMap((block) => block.classes);
      expect(drawn).toHaveLength(classes.length);
      expect(new Set(drawn).size).toBe(classes.length);
      expect(blocks.filter(({ height, lanes }) => height < 44 || lanes > maxLanes)).toEqual([]);
      expect(blocks.filter((a) => blocks.some((b) => a !== b && covers(a, b)))).toEqual([]);
    }),
    { seed: 4, numRuns: 60 },
  );
});
