import type { ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { useWording } from '@contexts/Wording';
import { useEntitlements } from '@hooks/useAccess';
import { navigate } from '@routes/navigation';

import { PlanRows } from './PlanRows';

export function PlansCard(): ReactElement {
  const { t } = useWording();

  return (
    <Card testID="plans">
      <PlanRows entitlements={useEntitlements()} empty={t('profile.plan.none')} />
      <Button
        variant="secondary"
        icon="bag-handle"
        label={t('profile.plan.toShop')}
        onPress={() => navigate('Shop')}
      />
    </Card>
  );
}
