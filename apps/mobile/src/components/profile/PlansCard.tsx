import { inStartOrder, MINUTE, toMillis } from '@center/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Pill } from '@components/ui/Pill';
import { Text } from '@components/ui/Text';
import { useEntitlements } from '@hooks/useAccess';
import { useFormat } from '@hooks/useFormat';
import { useNow } from '@hooks/useNow';
import { navigate } from '@routes/navigation';

/** The running membership or pass, and those queued behind it. */
export function PlansCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const plans = inStartOrder(useEntitlements()).filter(({ valid_to }) => toMillis(valid_to) >= now);

  return (
    <Card testID="plans">
      {plans.map(({ id, product, valid_from, valid_to }) => (
        <ListRow
          key={id}
          title={format.name(product)}
          subtitle={format.dateRange(valid_from, valid_to)}
          trailing={
            toMillis(valid_from) <= now ? (
              <Pill tone="success" label={t('profile.plan.running')} />
            ) : (
              <Pill tone="info" label={t('profile.plan.queued')} />
            )
          }
        />
      ))}
      {plans.length === 0 && <Text color="muted">{t('profile.plan.none')}</Text>}
      <Button
        variant="secondary"
        icon="bag-handle"
        label={t('profile.plan.toShop')}
        onPress={() => navigate('Shop')}
      />
    </Card>
  );
}
