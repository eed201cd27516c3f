import { HOUR, toMillis } from '@center/core';
import { useEffect } from 'react';

import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';
import { push } from '@gateways/push';
import type { Reminder } from '@gateways/pushGateway';
import { serverNow } from '@stores/clock.store';
import { useSessionStore } from '@stores/session.store';

import { useMe } from './useMe';
import { useUpcomingBookings } from './useMyBookings';
import { usePushPermission } from './usePush';

const NOTICE_MS = HOUR;

/** A reminder is a courtesy: a system that refuses one breaks nothing else. */
function replaceReminders(reminders: Reminder[]): void {
  push.setReminders(reminders).catch(() => undefined);
}

/** Not an effect's clean-up, since a session can also end on the lock screen. */
export function dropRemindersOnLeaving(): void {
  useSessionStore.subscribe(({ profile }, before) => {
    if (before.profile && profile?.id !== before.profile.id) replaceReminders([]);
  });
}

/** Keeps one local reminder, an hour ahead, for each class in which the member has a place. */
export function useReminders(): void {
  const { t, format } = useWording();
  const lookOf = useDisciplineLook();
  const bookings = useUpcomingBookings().data;
  const isAllowed = usePushPermission().data === true;
  const isMuted = useMe().muted_categories.includes('class');

  useEffect(() => {
    if (!bookings || !isAllowed) return;
    const reminders = bookings
      .filter(({ status }) => status === 'booked' && !isMuted)
      .map(({ session: { id, discipline_id, starts_at, room } }): Reminder => ({
        title: t('inbox.reminder.title', { name: lookOf(discipline_id).name }),
        body: t('inbox.reminder.body', { time: format.time(starts_at), room }),
        target: { target_type: 'session', target_id: id },
        delayMs: toMillis(starts_at) - NOTICE_MS - serverNow(),
      }));
    replaceReminders(reminders.filter(({ delayMs }) => delayMs > 0));
  }, [bookings, format, isAllowed, isMuted, lookOf, t]);
}
