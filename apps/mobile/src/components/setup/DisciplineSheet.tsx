import type { Discipline } from '@center/core/contracts';
import { disciplineInput } from '@center/core/contracts/catalog';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { ChoiceField } from '@components/staff/ChoiceField';
import { FormSheet } from '@components/ui/FormSheet';
import { disciplineColors } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import { useSaveDiscipline } from '@hooks/useSetup';
import { savedThen } from '@utils/savedThen';

import { NameFields, NO_NAMES } from './NameFields';

const resolver = zodResolver(disciplineInput);

interface Props {
  /** Without one, the sheet adds a discipline. */
  discipline?: Discipline;
  onClose: () => void;
}

export function DisciplineSheet({ discipline, onClose }: Props): ReactElement {
  const { t } = useWording();
  const save = useSaveDiscipline(discipline?.id);
  const form = useForm({ resolver, defaultValues: discipline ?? { ...NO_NAMES, color: '' } });
  const submit = form.handleSubmit((draft) => save.mutate(draft, savedThen(onClose)));

  return (
    <FormSheet
      title={t(discipline ? 'desk.catalog.editDiscipline' : 'desk.catalog.addDiscipline')}
      isDirty={form.formState.isDirty}
      error={save.error}
      action={{ label: t('common.save'), loading: save.isPending, onPress: submit }}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <NameFields />
      </FormProvider>
      <ChoiceField
        control={form.control}
        name="color"
        label={t('desk.catalog.color')}
        options={disciplineColors.map(({ name, color }) => ({
          value: color,
          dot: color,
          label: t(`desk.catalog.colors.${name}`),
        }))}
      />
    </FormSheet>
  );
}
