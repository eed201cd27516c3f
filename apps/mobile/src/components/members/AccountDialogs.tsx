import type { Profile } from '@center/core/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWrite } from '@components/staff/ConfirmWrite';
import { Banner } from '@components/ui/Banner';
import { useChangeMember, useEraseMember, useResetAccess } from '@hooks/useMembers';
import { nameOf } from '@utils/members';

export interface AccountStepProps {
  profile: Profile;
  onClose: () => void;
}

function useWording(
  step: 'promote' | 'demote' | 'reset' | 'erase',
  name: string,
): Record<'title' | 'message' | 'confirmLabel' | 'done', string> {
  const { t } = useTranslation();
  return {
    title: t(`desk.account.${step}.title`, { name }),
    message: t(`desk.account.${step}.message`),
    confirmLabel: t(`desk.account.${step}.action`),
    done: t(`desk.account.${step}.done`, { name }),
  };
}

export function PromoteDialog({ profile, onClose }: AccountStepProps): ReactElement {
  const wording = useWording('promote', nameOf(profile));
  const change = useChangeMember(profile.id);
  return <ConfirmWrite {...wording} write={change} input={{ role: 'staff' }} onClose={onClose} />;
}

export function DemoteDialog({ profile, onClose }: AccountStepProps): ReactElement {
  const wording = useWording('demote', nameOf(profile));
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
  const wording = useWording('reset', nameOf(profile));
  const reset = useResetAccess(profile.id);
  return (
    <ConfirmWrite {...wording} destructive write={reset} input={undefined} onClose={onClose} />
  );
}

export function EraseDialog({ profile, onClose }: AccountStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording('erase', nameOf(profile));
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
