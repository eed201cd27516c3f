import { nameOf } from '@center/core';
import type { Profile } from '@center/core/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmWrite } from '@components/staff/ConfirmWrite';
import { Banner } from '@components/ui/Banner';
import { useWording } from '@contexts/Wording';
import { useChangeMember, useEraseMember, useResetAccess } from '@hooks/useMembers';

export interface AccountStepProps {
  profile: Profile;
  onClose: () => void;
}

function useDialogWords(
  step: 'promote' | 'demote' | 'reset' | 'erase',
  name: string,
): Record<'title' | 'message' | 'confirmLabel' | 'done', string> {
  const { t } = useWording();
  return {
    title: t(`desk.account.${step}.title`, { name }),
    message: t(`desk.account.${step}.message`),
    confirmLabel: t(`desk.account.${step}.action`),
    done: t(`desk.account.${step}.done`, { name }),
  };
}

export function PromoteDialog({ profile, onClose }: AccountStepProps): ReactElement {
  const wording = useDialogWords('promote', nameOf(profile));
  const change = useChangeMember(profile.id);
  return <ConfirmWrite {...wording} write={change} input={{ role: 'staff' }} onClose={onClose} />;
}

export function DemoteDialog({ profile, onClose }: AccountStepProps): ReactElement {
  const wording = useDialogWords('demote', nameOf(profile));
  const change = useChangeMember(profile.id);
  return (
    <ConfirmWrite
      {...wording}
      destructive
      write={change}
      input={{ role: 'member' }}
      onClose={onClose}
    />
  );
}

export function ResetDialog({ profile, onClose }: AccountStepProps): ReactElement {
  const wording = useDialogWords('reset', nameOf(profile));
  const reset = useResetAccess(profile.id);
  return (
    <ConfirmWrite {...wording} destructive write={reset} input={undefined} onClose={onClose} />
  );
}

export function EraseDialog({ profile, onClose }: AccountStepProps): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const wording = useDialogWords('erase', nameOf(profile));
  const erase = useEraseMember(profile.id);
  return (
    <ConfirmWrite
      {...wording}
      destructive
      write={erase}
      input={undefined}
      onClose={onClose}
      onDone={() => navigation.goBack()}
    >
      {!profile.deletion_requested_at && <Banner message={t('desk.account.erase.unasked')} />}
    </ConfirmWrite>
  );
}
