import { daysBetween, localDate, minuteOfDay, type ClassTime, type LocalDate } from '@center/core';

const MINUTES_A_DAY = 24 * 60;
/** A shorter class is drawn this long, and an hour is tall enough for the shortest to be tapped. */
const SHORTEST_DRAWN_MINUTES = 30;
const TARGET_HEIGHT = 46;
const HOUR_HEIGHT = 64;
const FOLD_HEIGHT = 36;

/** One hour of the axis, or a fold of several in which nothing happens all week. */
export interface GridRow {
  from: number;
  to: number;
  top: number;
  height: number;
}

export interface GridBlock<Class> {
  /** More than one where simultaneous classes have no room to stand side by side. */
  classes: [Class, ...Class[]];
  /** 0 is Monday. */
  day: number;
  lane: number;
  lanes: number;
  top: number;
  height: number;
}

interface WeekLayout<Class> {
  rows: GridRow[];
  /** By day, then by time: the order in which they are read out. */
  blocks: GridBlock<Class>[];
}

/** Minutes of the day, by the center's clocks. */
interface Span<Class> extends Omit<GridBlock<Class>, 'top' | 'height'> {
  start: number;
  end: number;
}

/** How far down a minute of the day is drawn, or null if the grid does not reach it. */
export function offsetOf(rows: readonly GridRow[], minute: number): number | null {
  const hour = minute / 60;
  const row = rows.find(({ from, to }) => from <= hour && hour <= to);
  return row ? row.top + ((hour - row.from) / (row.to - row.from)) * row.height : null;
}

function rowsOf(spans: readonly Span<unknown>[]): GridRow[] {
  const shortest = Math.min(...spans.map(({ start, end }) => end - start));
  const hourHeight = Math.max(HOUR_HEIGHT, Math.ceil((TARGET_HEIGHT * 60) / shortest));
  const busyHours = Array.from({ length: 24 }, (_, hour) => hour).filter((hour) =>
    spans.some(({ start, end }) => start < (hour + 1) * 60 && hour * 60 < end),
  );

  const rows: GridRow[] = [];
  function add(from: number, to: number): void {
    const last = rows.at(-1);
    const top = last ? last.top + last.height : 0;
    rows.push({ from, to, top, height: to - from > 1 ? FOLD_HEIGHT : hourHeight });
  }
  for (const hour of busyHours) {
    const reached = rows.at(-1)?.to ?? hour;
    if (reached < hour) add(reached, hour);
    add(hour, hour + 1);
  }
  return rows;
}

/** Cuts spans, in start order, wherever one starts at or after the `edge` of the ends so far. */
function runsOf<S extends Span<unknown>>(
  spans: S[],
  edge: (...ends: number[]) => number,
): [S, ...S[]][] {
  const runs: [S, ...S[]][] = [];
  for (const span of spans) {
    const run = runs.at(-1);
    if (run?.[0].day === span.day && span.start < edge(...run.map(({ end }) => end)))
      run.push(span);
    else runs.push([span]);
  }
  return runs;
}

function sideBySide<Class>(overlapping: Span<Class>[]): Span<Class>[] {
  const laneEnds: number[] = [];
  const placed = overlapping.map((span) => {
    const free = laneEnds.findIndex((end) => end <= span.start);
    const lane = free === -1 ? laneEnds.length : free;
    laneEnds[lane] = span.end;
    return { ...span, lane };
  });
  return placed.map((span) => ({ ...span, lanes: laneEnds.length }));
}

/** Only classes that are all on at once share a block, or a busy evening would be a single one. */
function stacked<Class>(overlapping: Span<Class>[]): Span<Class>[] {
  return runsOf(overlapping, Math.min).map(([first, ...others], index, runs) => ({
    ...first,
    classes: [...first.classes, ...others.flatMap(({ classes }) => classes)],
    end: Math.min(
      Math.max(first.end, ...others.map(({ end }) => end)),
      runs[index + 1]?.[0].start ?? Infinity,
    ),
  }));
}

export function layOutWeek<Class extends ClassTime>(
  classes: readonly Class[],
  { monday, zone, maxLanes }: { monday: LocalDate; zone: string; maxLanes: number },
): WeekLayout<Class> {
  const spans = classes
    .map((one): Span<Class> => {
      const day = daysBetween(monday, localDate(one.starts_at, zone));
      const start = Math.min(
        minuteOfDay(one.starts_at, zone),
        MINUTES_A_DAY - SHORTEST_DRAWN_MINUTES,
      );
      const end = Math.min(
        start + Math.max(one.duration_min, SHORTEST_DRAWN_MINUTES),
        MINUTES_A_DAY,
      );
      return { classes: [one], day, start, end, lane: 0, lanes: 1 };
    })
    .sort((a, b) => a.day - b.day || a.start - b.start);

  const rows = rowsOf(spans);
  const blocks = runsOf(spans, Math.max)
    .flatMap((overlapping) => {
      const placed = sideBySide(overlapping);
      return placed.every(({ lanes }) => lanes <= maxLanes) ? placed : stacked(overlapping);
    })
    .map(({ start, end, ...block }) => {
      const top = offsetOf(rows, start) ?? 0;
      return { ...block, top, height: (offsetOf(rows, end) ?? top) - top };
    });
  return { rows, blocks };
}
