import { accessStatus, inStartOrder, MINUTE, toMillis } from '@center/core';
import type { MemberFile } from '@center/core/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessPill } from '@components/access/AccessPill';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { InlineError } from '@components/ui/InlineError';
import { ListRow } from '@components/ui/ListRow';
import { SectionTitle } from '@components/ui/SectionTitle';
import { Text } from '@components/ui/Text';
import { useCenter } from '@hooks/useCenter';
import { useFormat } from '@hooks/useFormat';
import { useCheckInByHand } from '@hooks/useMembers';
import { useNow } from '@hooks/useNow';
import { navigate } from '@routes/navigation';
import { nameOf } from '@utils/members';
import { showToast } from '@utils/toast';

/** Whether the member may come in today, on which plans, and the two things to do about it. */
export function StandingCard({
  file: { profile, entitlements },
}: {
  file: MemberFile;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const status = accessStatus(entitlements, now, useCenter().time_zone);
  const checkIn = useCheckInByHand(profile.id);
  const plans =
    status.state === 'expired'
      ? [status.entitlement]
      : inStartOrder(entitlements).filter(({ valid_to }) => toMillis(valid_to) >= now);

  function letIn(): void {
    checkIn.mutate(undefined, {
      onSuccess: () => showToast(t('desk.file.checkedIn', { name: nameOf(profile) })),
    });
  }

  return (
    <Card testID="plans">
      <SectionTitle title={t('desk.file.plans')} trailing={<AccessPill state={status.state} />} />
      {plans.map(({ id, kind, product, valid_from, valid_to }) => (
        <ListRow
          key={id}
          icon={kind === 'day_pass' ? 'ticket' : 'ribbon'}
          tone={status.state === 'expired' ? 'neutral' : 'brand'}
          title={format.name(product)}
          subtitle={format.dateRange(valid_from, valid_to)}
        />
      ))}
      {!status.admits && <Text variant="small">{t('desk.file.notCovered')}</Text>}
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
