import { useState, type ReactElement } from 'react';

import { Banner } from '@components/ui/Banner';
import { Button } from '@components/ui/Button';
import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { InlineError } from '@components/ui/InlineError';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useDeletionRequest } from '@hooks/useDeletionRequest';
import { useMe } from '@hooks/useMe';
import { deletionDueOn } from '@utils/members';

export function DeletionRequest(): ReactElement {
  const { t, format } = useWording();
  const zone = useCenter().time_zone;
  const requestedAt = useMe().deletion_requested_at;
  const request = useDeletionRequest();
  const [isAsking, setAsking] = useState(false);

  if (requestedAt) {
    const date = format.date(deletionDueOn(requestedAt, zone));
    return (
      <>
        <Banner icon="trash" message={t('profile.deletion.requested', { date })} />
        <InlineError error={request.error} />
        <Button
          variant="secondary"
          label={t('profile.deletion.withdraw')}
          loading={request.isPending}
          onPress={() => request.mutate(false)}
        />
      </>
    );
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('profile.deletion.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('profile.deletion.question')}
        message={t('profile.deletion.effect')}
        confirmLabel={t('profile.deletion.confirm')}
        loading={request.isPending}
        error={request.error}
        onConfirm={() => request.mutate(true, { onSuccess: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
