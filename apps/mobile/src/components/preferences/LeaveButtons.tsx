import { useState, type ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { useWording } from '@contexts/Wording';
import { useLeave } from '@hooks/useLeave';

type Where = 'here' | 'everywhere';

export function LeaveButtons(): ReactElement {
  const { t } = useWording();
  const leave = useLeave();
  const [where, setWhere] = useState<Where | null>(null);

  function ask(next: Where): void {
    leave.reset();
    setWhere(next);
  }

  return (
    <>
      <Button
        testID="sign-out"
        variant="danger"
        icon="log-out"
        className="mt-2"
        label={t('preferences.leave.here.action')}
        onPress={() => ask('here')}
      />
      <Button
        variant="ghost"
        label={t('preferences.leave.everywhere.action')}
        onPress={() => ask('everywhere')}
      />
      {where && (
        <ConfirmDialog
          visible
          destructive
          title={t(`preferences.leave.${where}.question`)}
          message={t(`preferences.leave.${where}.effect`)}
          confirmLabel={t('preferences.leave.here.action')}
          loading={leave.isPending}
          error={leave.error}
          onConfirm={() => leave.mutate(where)}
          onClose={() => setWhere(null)}
        />
      )}
    </>
  );
}
