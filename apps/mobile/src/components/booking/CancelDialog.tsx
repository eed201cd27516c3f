import type { Booking, ClassSession } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useClassName } from '@hooks/useClassName';
import { useCancelBooking } from '@hooks/useMyBookings';

interface Props {
  session: ClassSession;
  booking: Booking;
  onClose: () => void;
}

/** Asks before giving up a place or a turn on the waitlist, and then does it. */
export function CancelDialog({ session, booking, onClose }: Props): ReactElement {
  const { t } = useWording();
  const name = useClassName(session);
  const cancel = useCancelBooking();
  const isWaiting = booking.status === 'waitlisted';

  return (
    <ConfirmDialog
      visible
      destructive
      title={t(isWaiting ? 'booking.confirm.leave' : 'booking.confirm.cancel')}
      message={t(isWaiting ? 'booking.confirm.leaveHint' : 'booking.confirm.cancelHint')}
      confirmLabel={t(isWaiting ? 'booking.action.leaveWaitlist' : 'booking.action.cancel')}
      cancelLabel={t(isWaiting ? 'booking.confirm.stay' : 'booking.confirm.keep')}
      loading={cancel.isPending}
      error={cancel.error}
      onConfirm={() => cancel.mutate(booking.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Text variant="label" className="bg-neutral-soft rounded-2xl p-3">
        {name}
      </Text>
    </ConfirmDialog>
  );
}
