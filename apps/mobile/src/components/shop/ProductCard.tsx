import type { Period } from '@center/core';
import type { Product } from '@center/core/contracts';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';

import { PlanDates } from './PlanDates';

interface Props {
  product: Product;
  price: string;
  /** The dates that buying it now would give. */
  period: Period;
  children: ReactNode;
}

export function ProductCard({ product, price, period, children }: Props): ReactElement {
  const { t, format } = useWording();
  const isPass = product.kind === 'day_pass';

  return (
    <Card testID={`product-${product.duration_days}`}>
      <View className="flex-row flex-wrap items-center gap-3">
        <IconTile icon={isPass ? 'ticket' : 'card'} tone={isPass ? 'accent' : 'brand'} />
        <View className="grow basis-28">
          <Text variant="heading" role="heading" aria-level={2}>
            {format.name(product)}
          </Text>
          <Text variant="small">
            {isPass ? t('shop.passHint') : t('shop.planHint', { count: product.duration_days })}
          </Text>
        </View>
        <Text variant="heading" color="brand-ink">
          {price}
        </Text>
      </View>
      <PlanDates period={period} />
      {children}
    </Card>
  );
}
