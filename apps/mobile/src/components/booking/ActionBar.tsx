import type { ScheduledClass } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { Icon } from '@components/ui/Icon';
import { InlineError } from '@components/ui/InlineError';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useBookingAction } from '@hooks/useBookingAction';
import { useFlagFor } from '@hooks/useFlagFor';
import { useBookClass } from '@hooks/useMyBookings';
import { useOnline } from '@hooks/useOnline';
import { navigate } from '@routes/navigation';
import { actionFace } from '@utils/actionFace';

import { CancelDialog } from './CancelDialog';

/** Where I stand in a class, and the one thing I can do about it. */
export function ActionBar({ session }: { session: ScheduledClass }): ReactElement {
  const { t, format } = useWording();
  const online = useOnline();
  const book = useBookClass();
  const { action, now } = useBookingAction(session);
  const { status, button, note, warning } = actionFace(action, { session, now, t, format });
  const [asking, setAsking] = useFlagFor(action.kind);
  // A failure is old news once the action has changed, as when only the reply was lost.
  const [tried, setTried] = useFlagFor(action.kind);

  function sendBooking(): void {
    setAsking(false);
    setTried(true);
    book.mutate(session.id);
  }

  function press(): void {
    if (action.kind === 'no_entitlement')
      navigate('Shop', { day: action.day, classId: session.id });
    else if (session.my_booking || warning) setAsking(true);
    else sendBooking();
  }

  return (
    <>
      <View
        role="status"
        aria-live="polite"
        className={status ? 'flex-row items-center justify-center gap-2' : '-mb-2'}
      >
        {status && (
          <>
            <Icon name={status.icon} color={`${status.tone}-ink`} />
            <Text variant="strong" color={`${status.tone}-ink`} className="shrink">
              {status.text}
            </Text>
          </>
        )}
      </View>
      {tried && <InlineError error={book.error} />}
      {button && (
        <Button
          label={button.label}
          variant={button.danger ? 'danger' : 'primary'}
          disabled={button.disabled || !online}
          loading={tried && book.isPending}
          onPress={press}
        />
      )}
      {note !== undefined && (
        <Text variant="small" className="text-center">
          {button && !button.disabled && !online ? t('booking.note.offline') : note}
        </Text>
      )}
      {asking &&
        (session.my_booking ? (
          <CancelDialog
            session={session}
            booking={session.my_booking}
            onClose={() => setAsking(false)}
          />
        ) : (
          <ConfirmDialog
            visible
            title={t('booking.confirm.book')}
            message={warning}
            confirmLabel={button?.label ?? t('booking.action.book')}
            cancelLabel={t('booking.confirm.notNow')}
            onConfirm={sendBooking}
            onClose={() => setAsking(false)}
          />
        ))}
    </>
  );
}
