import { parseTypedPrice } from '@center/core';
import type { Product } from '@center/core/contracts';
import { productInput, productKindSchema } from '@center/core/contracts/catalog';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@components/ui/FormField';
import { FormSheet } from '@components/ui/FormSheet';
import { Segmented } from '@components/ui/Segmented';
import { SwitchRow } from '@components/ui/SwitchRow';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useSaveProduct } from '@hooks/useSetup';
import { savedThen } from '@utils/savedThen';

import { NameFields, NO_NAMES } from './NameFields';

const { shape } = productInput;
const resolver = zodResolver(
  productInput.extend({
    price_cents: z.string().transform(parseTypedPrice).pipe(shape.price_cents),
    duration_days: z.string().transform(Number).pipe(shape.duration_days),
  }),
);

const USUAL_DAYS = { day_pass: '1', membership: '30' };

interface Props {
  /** Without one, the sheet adds a product. */
  product?: Product;
  onClose: () => void;
}

export function ProductSheet({ product, onClose }: Props): ReactElement {
  const { t, format } = useWording();
  const { stores } = useCenter();
  const save = useSaveProduct(product?.id);
  const form = useForm({
    resolver,
    defaultValues: {
      ...(product ?? { ...NO_NAMES, kind: 'membership', active: true }),
      price_cents: product ? format.price(product.price_cents) : '',
      duration_days: product ? String(product.duration_days) : USUAL_DAYS.membership,
    },
  });
  const { control } = form;
  const kind = useController({ control, name: 'kind' }).field;
  const active = useController({ control, name: 'active' }).field;
  const submit = form.handleSubmit((draft) => save.mutate(draft, savedThen(onClose)));

  function changeKind(next: Product['kind']): void {
    kind.onChange(next);
    form.setValue('duration_days', USUAL_DAYS[next]);
  }

  return (
    <FormSheet
      title={t(product ? 'desk.catalog.editProduct' : 'desk.catalog.addProduct')}
      isDirty={form.formState.isDirty}
      error={save.error}
      action={{ label: t('common.save'), loading: save.isPending, onPress: submit }}
      onClose={onClose}
    >
      {!product && (
        <Segmented
          label={t('shop.receipt.product')}
          options={productKindSchema.options.map((value) => ({
            value,
            label: t(`desk.catalog.kind.${value}`),
          }))}
          value={kind.value}
          onChange={changeKind}
        />
      )}
      <FormProvider {...form}>
        <NameFields />
      </FormProvider>
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="price_cents"
          label={t('desk.catalog.price')}
          inputMode="decimal"
          className="flex-1"
        />
        {kind.value === 'membership' && (
          <FormField
            control={control}
            name="duration_days"
            label={t('desk.catalog.days')}
            inputMode="numeric"
            className="flex-1"
          />
        )}
      </View>
      <SwitchRow
        label={t('desk.catalog.onSale')}
        hint={t('desk.catalog.onSaleHint')}
        value={active.value}
        onValueChange={active.onChange}
      />
      {stores.map((store) => (
        <FormField
          key={store}
          control={control}
          name={`${store}_id`}
          label={t('desk.catalog.storeId', { store: t(`shop.method.${store}`) })}
          hint={t('desk.catalog.storeIdHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </FormSheet>
  );
}
