import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@components/ui/Banner';
import { Button } from '@components/ui/Button';
import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { InlineError } from '@components/ui/InlineError';
import { useCenter } from '@hooks/useCenter';
import { useDeletionRequest } from '@hooks/useDeletionRequest';
import { useFormat } from '@hooks/useFormat';
import { useMe } from '@hooks/useMe';
import { deletionDueOn } from '@utils/members';

export function DeletionRequest(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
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
