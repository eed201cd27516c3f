import type { ReactElement } from 'react';

import { CatalogCard } from '@components/setup/CatalogCard';
import { DisciplineSheet } from '@components/setup/DisciplineSheet';
import { ProductSheet } from '@components/setup/ProductSheet';
import { StaffOffline } from '@components/staff/StaffOffline';
import { DetailHeader } from '@components/ui/DetailHeader';
import { Pill } from '@components/ui/Pill';
import { Screen } from '@components/ui/Screen';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useDisciplines } from '@hooks/useDisciplines';
import { useAllProducts } from '@hooks/useSetup';

export function CatalogScreen(): ReactElement {
  const { t, format } = useWording();
  const products = useAllProducts();
  const disciplines = useDisciplines();

  return (
    <Screen header={<DetailHeader title={t('desk.catalog.title')} />}>
      <StaffOffline />
      <CatalogCard
        title={t('desk.catalog.products')}
        addLabel={t('desk.catalog.addProduct')}
        query={products}
        rowOf={(product) => ({
          icon: product.kind === 'day_pass' ? 'ticket' : 'ribbon',
          tone: product.active ? 'brand' : 'neutral',
          title: format.name(product),
          subtitle: `${format.price(product.price_cents)} · ${t('desk.catalog.lasts', { count: product.duration_days })}`,
          trailing: !product.active && <Pill tone="neutral" label={t('desk.catalog.offSale')} />,
        })}
        sheetOf={(product, close) => <ProductSheet product={product} onClose={close} />}
      />
      <CatalogCard
        title={t('desk.catalog.disciplines')}
        addLabel={t('desk.catalog.addDiscipline')}
        query={disciplines}
        rowOf={(discipline) => ({
          leading: (
            <View
              className="m-2.5 h-5 w-5 rounded-full"
              style={{ backgroundColor: discipline.color }}
            />
          ),
          title: format.name(discipline),
        })}
        sheetOf={(discipline, close) => <DisciplineSheet discipline={discipline} onClose={close} />}
      />
    </Screen>
  );
}
