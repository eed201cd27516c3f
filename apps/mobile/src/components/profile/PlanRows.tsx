import { inStartOrder, MINUTE, toMillis } from '@center/core';
import type { Entitlement } from '@center/core/contracts';
import type { ReactNode } from 'react';

import { ListRow } from '@components/ui/ListRow';
import { Pill } from '@components/ui/Pill';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useNow } from '@hooks/useNow';

interface Props {
  entitlements: Entitlement[];
  /** What to say when there is none. */
  empty: string;
}

/** The running membership or pass, and those queued behind it. */
export function PlanRows({ entitlements, empty }: Props): ReactNode {
  const { t, format } = useWording();
  const now = useNow(MINUTE);
  const plans = inStartOrder(entitlements).filter(({ valid_to }) => toMillis(valid_to) >= now);
  if (plans.length === 0) return <Text color="muted">{empty}</Text>;

  return plans.map(({ id, product, valid_from, valid_to }) => (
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
  ));
}
