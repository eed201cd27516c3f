import { accessStatus, MINUTE, nameOf } from '@center/core';
import type { MemberFile } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { PlanRows } from '@components/profile/PlanRows';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { InlineError } from '@components/ui/InlineError';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useCheckInByHand } from '@hooks/useMembers';
import { useNow } from '@hooks/useNow';
import { navigate } from '@routes/navigation';
import { showToast } from '@utils/toast';

import { MemberRow } from './MemberRow';

/** Who they are, what lets them in, and the two things that reception does most. */
export function StandingCard({
  file: { profile, entitlements },
}: {
  file: MemberFile;
}): ReactElement {
  const { t, format } = useWording();
  const now = useNow(MINUTE);
  const status = accessStatus(entitlements, now, useCenter().time_zone);
  const checkIn = useCheckInByHand(profile.id);
  const ended =
    status.state === 'expired'
      ? t('access.plan.expired', {
          plan: format.name(status.entitlement.product),
          date: format.date(status.entitlement.valid_to),
        })
      : undefined;

  function letIn(): void {
    checkIn.mutate(undefined, {
      onSuccess: () => showToast(t('desk.file.checkedIn', { name: nameOf(profile) })),
    });
  }

  return (
    <Card testID="member-plans">
      <MemberRow member={profile} />
      <View className="bg-line h-px" />
      <PlanRows entitlements={entitlements} empty={ended ?? t('desk.file.noPlan')} />
      <InlineError error={checkIn.error} />
      <View className="flex-row flex-wrap gap-2">
        {status.admits && (
          <Button
            className="grow"
            icon="enter"
            label={t('desk.file.checkIn')}
            loading={checkIn.isPending}
            onPress={letIn}
          />
        )}
        <Button
          className="grow"
          icon="card"
          variant={status.admits ? 'secondary' : 'primary'}
          label={t('staff.hub.sell')}
          onPress={() => navigate('DeskSale', { memberId: profile.id })}
        />
      </View>
    </Card>
  );
}
