import { DAILY_BOOKING_LIMIT, DAY, type BookingAction } from '@center/core';
import type { ScheduledClass } from '@center/core/contracts';
import type { Formats } from '@center/core/language';
import type { TFunction } from 'i18next';

import type { IconName } from '@components/ui/Icon';
import type { Tone } from '@constants/theme';

import { hasEnded } from './standing';

/** How Class Detail words the one action that core's rule allows. */
interface ActionFace {
  status?: { text: string; icon: IconName; tone: Tone };
  button?: { label: string; danger?: boolean; disabled?: boolean };
  note?: string;
  /** What the member must accept before booking. */
  warning?: string;
}

interface Context {
  session: ScheduledClass;
  now: number;
  t: TFunction;
  format: Formats;
}

export function deadlineNote(
  deadline: number,
  { now, t, format }: Omit<Context, 'session'>,
): string {
  const time = format.time(deadline);
  if (format.date(deadline) === format.date(now)) return t('booking.note.deadlineToday', { time });
  const day = deadline - now < 6 * DAY ? format.weekday(deadline) : format.day(deadline);
  return t('booking.note.deadline', { day, time });
}

export function actionFace(
  action: BookingAction,
  { session, now, t, format }: Context,
): ActionFace {
  const booked = {
    text: t('booking.status.booked'),
    icon: 'checkmark-circle',
    tone: 'success',
  } as const;
  const full = { text: t('booking.status.full'), icon: 'people', tone: 'warning' } as const;
  const finished = { text: t('booking.status.finished'), icon: 'time', tone: 'neutral' } as const;
  const cancel = { label: t('booking.action.cancel'), danger: true };
  const cannotBook = { label: t('booking.action.book'), disabled: true };

  switch (action.kind) {
    case 'book':
    case 'join_waitlist': {
      const warning = [
        action.binding && t('booking.note.binding'),
        action.overlaps && t('booking.note.overlaps'),
      ]
        .filter(Boolean)
        .join(' ');
      return action.kind === 'book'
        ? {
            button: { label: t('booking.action.book') },
            note: warning || t('booking.note.canCancel'),
            warning,
          }
        : {
            status: full,
            button: { label: t('booking.action.joinWaitlist') },
            note: warning || t('booking.note.waitlist'),
            warning,
          };
    }
    case 'cancel':
      return {
        status: booked,
        button: cancel,
        note: deadlineNote(action.deadline, { now, t, format }),
      };
    case 'too_late':
      if (hasEnded(session, now)) return { status: finished };
      return {
        status: booked,
        button: { ...cancel, disabled: true },
        note: t('booking.note.tooLate'),
      };
    case 'leave_waitlist':
      return {
        status: {
          text: t('booking.status.waitlisted', { position: action.position }),
          icon: 'hourglass',
          tone: 'warning',
        },
        button: { label: t('booking.action.leaveWaitlist'), danger: true },
        note: t('booking.note.waitlist'),
      };
    case 'not_open_yet': {
      const [day, time] = [format.day(action.opensAt), format.time(action.opensAt)];
      return { button: cannotBook, note: t('booking.note.opens', { day, time }) };
    }
    case 'daily_limit':
      return {
        button: cannotBook,
        note: t('booking.note.dailyLimit', { limit: DAILY_BOOKING_LIMIT }),
      };
    case 'no_entitlement': {
      const button = { label: t('booking.action.getPass') };
      return session.spots_left > 0
        ? { button, note: t('booking.note.noPass', { day: format.day(action.day) }) }
        : { status: full, button, note: t('booking.note.noPassAndFull') };
    }
    case 'attended':
      return { status: { text: t('booking.status.attended'), icon: 'ribbon', tone: 'success' } };
    case 'no_show':
      return { status: { ...finished, text: t('booking.status.missed') } };
    case 'already_started':
      return {
        status: hasEnded(session, now)
          ? finished
          : { ...finished, text: t('booking.status.started') },
      };
    case 'session_cancelled':
      return {
        status: { text: t('booking.status.cancelled'), icon: 'close-circle', tone: 'danger' },
        note: session.cancel_reason ?? undefined,
      };
  }
}
