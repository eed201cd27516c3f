import type { ScheduledClass } from '@center/core/contracts';
import type { Formats } from '@center/core/language';
import type { TFunction } from 'i18next';

import type { IconName } from '@components/ui/Icon';
import { colors, type ColorName } from '@constants/theme';
import type { DisciplineLook } from '@hooks/useDisciplines';

import { isOver, standingOf, type Standing } from './standing';

interface Line {
  text: string;
  color: string;
  bold?: boolean;
  struck?: boolean;
}

/** What a block of the week grid shows, most important line first, and how it is read out. */
export interface BlockFace {
  label: string;
  ground: string;
  edge: string;
  lines: Line[];
  icon?: { name: IconName; color: ColorName };
}

export interface FaceContext {
  t: TFunction;
  format: Formats;
  lookOf: (disciplineId: string) => DisciplineLook;
  now: number;
  /** Whether there is room for whole names. */
  roomy: boolean;
}

const MARKS: Partial<Record<Standing, IconName>> = {
  booked: 'checkmark-circle',
  attended: 'checkmark-circle',
  waitlisted: 'hourglass',
  cancelled: 'close-circle',
};

const GREY = { color: colors.faded, soft: colors['neutral-soft'], ink: colors.muted };

/** "Muay Thai" is "Muay", and "Karate" is "Kar". */
export function shortName(name: string): string {
  const letters = [...(name.split(/[\s-]/)[0] ?? name)];
  return letters.slice(0, letters.length > 4 ? 3 : 4).join('');
}

function classFace(
  session: ScheduledClass,
  context: FaceContext,
): BlockFace & { lines: [Line, ...Line[]] } {
  const { t, format, lookOf, now, roomy } = context;
  const { starts_at, my_booking, spots_left: free, capacity } = session;
  const look = lookOf(session.discipline_id);
  const over = isOver(session, now);
  const shades = over ? GREY : look;
  const standing = standingOf(session, my_booking, now);
  const mark = MARKS[standing];
  const filled = !over && (standing === 'booked' || standing === 'attended');
  const color = filled ? colors.white : shades.ink;

  const places = t('schedule.free', { free, capacity });
  const state =
    standing === 'open'
      ? places
      : t(`schedule.standing.${standing}`, { position: my_booking?.waitlist_pos ?? 1 });
  const brief = free === 0 ? t('schedule.full') : t('schedule.freeShort', { free });
  const details = [
    ...(roomy ? [format.time(starts_at)] : []),
    ...(standing === 'open' ? [roomy && free > 0 ? places : brief] : []),
  ];

  return {
    label: `${look.name}, ${format.weekday(starts_at)} ${format.time(starts_at)}, ${state}`,
    ground: filled ? shades.ink : shades.soft,
    edge: filled ? shades.ink : shades.color,
    lines: [
      {
        text: roomy ? look.name : shortName(look.name),
        color,
        bold: true,
        struck: standing === 'cancelled',
      },
      ...details.map((text) => ({ text, color })),
    ],
    icon: mark && { name: mark, color: filled ? 'white' : over ? 'muted' : 'warning-ink' },
  };
}

export function blockFace(
  classes: [ScheduledClass, ...ScheduledClass[]],
  context: FaceContext,
): BlockFace {
  if (classes.length === 1) return classFace(classes[0], context);

  const { t, now } = context;
  const over = classes.every((one) => isOver(one, now));
  const mine = classes.find(({ my_booking }) => my_booking);
  const lead = mine ?? classes.find((one) => !isOver(one, now)) ?? classes[0];
  const face = classFace(lead, context);
  const [name] = face.lines;
  const labels = classes.map((one) => classFace(one, context).label);

  return {
    ...face,
    label: `${t('schedule.simultaneous', { number: classes.length })}: ${labels.join('; ')}`,
    edge: over ? face.edge : colors.ink,
    lines: [name, { text: `+${classes.length - 1}`, color: name.color, bold: true }],
  };
}
