import type { ScheduledClass } from '@center/core/contracts';
import type { Formats } from '@center/core/language';
import type { TFunction } from 'i18next';

import type { IconName } from '@components/ui/Icon';
import { colors, type ColorName } from '@constants/theme';
import type { DisciplineLook } from '@contexts/DisciplineLooks';

import { isOver, standingOf, type Standing } from './standing';
import type { GridBlock } from './weekLayout';

export const BLOCK_LINE_HEIGHT = 14;
const BLOCK_PADDING = 8;
const WHOLE_NAME_WIDTH = 68;

interface Line {
  text: string;
  color: string;
  bold?: boolean;
  struck?: boolean;
}

/** What a block of the week grid shows, and how it is read out. */
export interface BlockFace {
  label: string;
  ground: string;
  /** The stripe on top: one colour for each class. */
  edges: string[];
  lines: Line[];
  icon?: { name: IconName; color: ColorName };
}

export interface FaceContext {
  t: TFunction;
  format: Formats;
  lookOf: (disciplineId: string) => DisciplineLook;
  now: number;
  dayWidth: number;
}

const MARKS: Partial<Record<Standing, IconName>> = {
  booked: 'checkmark-circle',
  attended: 'checkmark-circle',
  waitlisted: 'hourglass',
  cancelled: 'close-circle',
};

const GREY = { color: colors.faded, soft: colors['neutral-soft'], ink: colors.muted };

/** "Muay Thai" is "Muay", and "Karate" is "Kar". */
function shortName(name: string): string {
  const letters = [...(name.split(/[\s-]/)[0] ?? name)];
  return letters.slice(0, letters.length > 4 ? 3 : 4).join('');
}

function classFace(session: ScheduledClass, roomy: boolean, context: FaceContext): BlockFace {
  const { t, format, lookOf, now } = context;
  const { starts_at, my_booking, spots_left: free, capacity } = session;
  const look = lookOf(session.discipline_id);
  const over = isOver(session, now);
  const shades = over ? GREY : look;
  const standing = standingOf(session, my_booking, now);
  const mark = MARKS[standing];
  const filled = !over && (standing === 'booked' || standing === 'attended');
  const color = filled ? colors.white : shades.ink;

  const time = format.time(starts_at);
  const brief = free === 0 ? t('schedule.full') : t('schedule.freeShort', { free });
  const state =
    standing === 'open'
      ? t('schedule.free', { free, capacity })
      : t(`schedule.standing.${standing}`, { position: my_booking?.waitlist_pos ?? 1 });
  const name = roomy ? look.name : shortName(look.name);
  const lines: Line[] = [{ text: name, color, bold: true, struck: standing === 'cancelled' }];
  if (standing === 'open') lines.push({ text: roomy ? state : brief, color });
  if (roomy) lines.push({ text: time, color });

  return {
    label: `${look.name}, ${format.weekday(starts_at)} ${time}, ${state}`,
    ground: filled ? shades.ink : shades.soft,
    edges: [filled ? shades.ink : shades.color],
    lines,
    icon: mark && { name: mark, color: filled ? 'white' : over ? 'muted' : 'warning-ink' },
  };
}

/** A stack lists its classes by name, unless one is mine: then it stands out as that class. */
export function blockFace(
  { classes, height, lanes }: GridBlock<ScheduledClass>,
  context: FaceContext,
): BlockFace {
  const room = Math.floor((height - BLOCK_PADDING) / BLOCK_LINE_HEIGHT);
  const roomy = context.dayWidth / lanes >= WHOLE_NAME_WIDTH;
  if (classes.length === 1) {
    const face = classFace(classes[0], roomy, context);
    return { ...face, lines: face.lines.slice(0, face.icon ? room - 1 : room) };
  }

  const faces = classes.map((one) => classFace(one, roomy, context));
  const mine = faces.find((_, index) => classes[index]?.my_booking);
  const names = (mine ? [mine] : faces).flatMap(({ lines }) => lines.slice(0, 1));
  const listed = names.slice(0, names.length > room ? room - 1 : room);
  const unlisted = classes.length - listed.length;
  const more = { text: `+${unlisted}`, color: mine?.lines[0]?.color ?? colors.muted };
  const heading = context.t('schedule.simultaneous', { number: classes.length });

  return {
    label: `${heading}: ${faces.map(({ label }) => label).join('; ')}`,
    ground: mine?.ground ?? colors['neutral-soft'],
    edges: faces.flatMap(({ edges }) => edges),
    lines: unlisted > 0 ? [...listed, more] : listed,
    icon: room > 2 ? mine?.icon : undefined,
  };
}
