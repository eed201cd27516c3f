import { actionOnBooking, SECOND } from '@center/core';
import type { BookedClass } from '@center/core/contracts';
import { useRef, useState, type ReactElement } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ClassCard, openClass } from '@components/schedule/ClassCard';
import { Button } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useClassName } from '@hooks/useClassName';
import { useFlagFor } from '@hooks/useFlagFor';
import { useNow } from '@hooks/useNow';
import { useOnline } from '@hooks/useOnline';
import { deadlineNote } from '@utils/actionFace';

import { CancelDialog } from './CancelDialog';

const UNCLIPPED = { overflow: 'visible' } as const;

/** A booking that a swipe to the left, or its button, offers to cancel. */
export function UpcomingBooking({ booking }: { booking: BookedClass }): ReactElement {
  const { t, format } = useWording();
  const online = useOnline();
  const { session } = booking;
  const name = useClassName(session);
  const now = useNow(SECOND);
  const action = actionOnBooking(booking, session, now);
  const [asking, setAsking] = useFlagFor(action.kind);
  // In a browser, letting go of the mouse after a swipe is also a click on the card.
  const [swiping, setSwiping] = useState(false);
  const swipeable = useRef<SwipeableMethods>(null);

  if (
    booking.status === 'cancelled' ||
    !['cancel', 'leave_waitlist', 'too_late'].includes(action.kind)
  ) {
    return <ClassCard dated session={session} booking={booking} />;
  }

  const canCancel = online && action.kind !== 'too_late';
  const label = t(action.kind === 'leave_waitlist' ? 'booking.mine.leave' : 'common.cancel');

  function note(): string {
    if (action.kind === 'cancel') return deadlineNote(action.deadline, { now, t, format });
    return t(action.kind === 'too_late' ? 'booking.note.tooLate' : 'booking.note.waitlist');
  }

  function askAfterSwipe(): void {
    setAsking(true);
    swipeable.current?.close();
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        enabled={canCancel}
        containerStyle={UNCLIPPED}
        onSwipeableOpenStartDrag={() => setSwiping(true)}
        onSwipeableWillOpen={askAfterSwipe}
        onSwipeableClose={() => setSwiping(false)}
        renderRightActions={() => (
          <View
            aria-hidden
            className="bg-danger w-28 items-center justify-center gap-1 rounded-3xl"
          >
            <Icon name="close-circle" size={26} color="white" />
            <Text variant="label" color="white">
              {label}
            </Text>
          </View>
        )}
      >
        <ClassCard
          dated
          session={session}
          booking={booking}
          onPress={(id) => swiping || openClass(id)}
        >
          <View className="border-line mx-4 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 border-t py-2.5">
            <Text variant="caption" className="grow basis-32">
              {note()}
            </Text>
            <Button
              compact
              variant="danger"
              label={label}
              aria-label={t('booking.mine.actionOn', { action: label, name })}
              disabled={!canCancel}
              onPress={() => setAsking(true)}
            />
          </View>
        </ClassCard>
      </Swipeable>
      {asking && (
        <CancelDialog session={session} booking={booking} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
