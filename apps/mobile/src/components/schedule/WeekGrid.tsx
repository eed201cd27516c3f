import { daysBetween, localDate, MINUTE, minuteOfDay, type LocalDate } from '@center/core';
import type { ScheduledClass } from '@center/core/contracts';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Sheet } from '@components/ui/Sheet';
import { View } from '@components/ui/View';
import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';
import { useAfterPaint } from '@hooks/useAfterPaint';
import { useCenter } from '@hooks/useCenter';
import { useFold } from '@hooks/useFold';
import { useNow } from '@hooks/useNow';
import { layOutWeek, offsetOf, type GridBlock } from '@utils/weekLayout';

import { openClass } from './ClassCard';
import { ClassList } from './ClassList';
import { GridBlockView } from './GridBlockView';
import { AXIS_WIDTH, GridHours } from './GridHours';

/** The wide column's limit, and what gutters, padding and the axis take from it. */
const MAX_WIDTH = 1024;
const CHROME_WIDTH = 40 + AXIS_WIDTH;
const LANE_WIDTH = 44;

type Block = GridBlock<ScheduledClass>;

/** The blocks above the fold change with the tap. Those below it, out of view, follow right after. */
function useInViewFirst(blocks: Block[]): Block[] {
  const fold = useFold();
  const earlier = useAfterPaint(blocks);
  if (earlier === blocks) return blocks;
  return [
    ...blocks.filter(({ top }) => top < fold),
    ...earlier.filter(({ top }) => top >= fold),
  ].sort((a, b) => a.day - b.day);
}

interface Props {
  monday: LocalDate;
  sessions: ScheduledClass[];
}

export function WeekGrid({ monday, sessions }: Props): ReactElement {
  const { t, format } = useWording();
  const lookOf = useDisciplineLook();
  const now = useNow(MINUTE);
  const zone = useCenter().time_zone;
  const { width } = useWindowDimensions();
  const dayWidth = (Math.min(width, MAX_WIDTH) - CHROME_WIDTH) / 7;
  const maxLanes = Math.max(1, Math.floor(dayWidth / LANE_WIDTH));
  const [sheet, setSheet] = useState<{ title: string; ids: string[] } | null>(null);

  const { rows, blocks } = useMemo(
    () => layOutWeek(sessions, { monday, zone, maxLanes }),
    [sessions, monday, zone, maxLanes],
  );
  const context = useMemo(
    () => ({ t, format, lookOf, now, dayWidth }),
    [t, format, lookOf, now, dayWidth],
  );
  const drawn = useInViewFirst(blocks);
  const today = daysBetween(monday, localDate(now, zone));
  const nowOffset = today >= 0 && today < 7 ? offsetOf(rows, minuteOfDay(now, zone)) : null;

  const open = useCallback(
    ({ classes }: Block) => {
      if (classes.length === 1) openClass(classes[0].id);
      else setSheet({ title: format.day(classes[0].starts_at), ids: classes.map(({ id }) => id) });
    },
    [format],
  );

  function openFromSheet(id: string): void {
    setSheet(null);
    openClass(id);
  }

  return (
    <View>
      <GridHours rows={rows} />
      <View className="absolute inset-y-0 right-0" style={{ left: AXIS_WIDTH }}>
        {drawn.map((block) => (
          // Keyed by place: most weeks have the same timetable, so their blocks are only rewritten.
          <GridBlockView
            key={`${block.day} ${block.top} ${block.lane}`}
            block={block}
            context={context}
            onPress={open}
          />
        ))}
        {nowOffset !== null && (
          <View
            role="img"
            aria-label={t('schedule.now')}
            className="bg-danger pointer-events-none absolute h-[2px] justify-center"
            style={{ top: nowOffset - 1, left: `${(today * 100) / 7}%`, width: `${100 / 7}%` }}
          >
            <View className="bg-danger -ml-[4px] h-[8px] w-[8px] rounded-full" />
          </View>
        )}
      </View>
      {sheet && (
        <Sheet visible title={sheet.title} onClose={() => setSheet(null)}>
          <ClassList
            sessions={sessions.filter(({ id }) => sheet.ids.includes(id))}
            onPress={openFromSheet}
          />
        </Sheet>
      )}
    </View>
  );
}
