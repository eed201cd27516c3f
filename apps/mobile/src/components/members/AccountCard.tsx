import type { Profile } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { SectionTitle } from '@components/ui/SectionTitle';
import { useWording } from '@contexts/Wording';

import { DemoteDialog, EraseDialog, PromoteDialog, ResetDialog } from './AccountDialogs';
import { EmailSheet } from './EmailSheet';

const STEPS = {
  email: { icon: 'mail', tone: 'info', Dialog: EmailSheet },
  promote: { icon: 'briefcase', tone: 'brand', Dialog: PromoteDialog },
  demote: { icon: 'briefcase', tone: 'neutral', Dialog: DemoteDialog },
  reset: { icon: 'refresh', tone: 'warning', Dialog: ResetDialog },
  erase: { icon: 'trash', tone: 'danger', Dialog: EraseDialog },
} as const;

type Step = keyof typeof STEPS;

export function AccountCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useWording();
  const [open, setOpen] = useState<Step>();
  const steps: Step[] = [
    'email',
    profile.role === 'staff' ? 'demote' : 'promote',
    'reset',
    'erase',
  ];
  const Dialog = open && STEPS[open].Dialog;

  return (
    <Card>
      <SectionTitle title={t('desk.account.title')} />
      {steps.map((step) => (
        <ListRow
          key={STEPS[step].icon}
          icon={STEPS[step].icon}
          tone={STEPS[step].tone}
          title={t(`desk.account.${step}.action`)}
          onPress={() => setOpen(step)}
        />
      ))}
      {Dialog && <Dialog profile={profile} onClose={() => setOpen(undefined)} />}
    </Card>
  );
}
