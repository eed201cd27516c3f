import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@components/ui/ChipGroup';
import { useDisciplines } from '@hooks/useDisciplines';
import { useFormat } from '@hooks/useFormat';

import { MyBookingsButton } from './MyBookingsButton';

interface Props {
  /** A discipline's id, or null for all. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export const DisciplineFilter = memo(function DisciplineFilter(choice: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const disciplines = useDisciplines().data ?? [];
  const options = [
    { value: null, label: t('schedule.allDisciplines') },
    ...disciplines.map((one) => ({ value: one.id, label: format.name(one), dot: one.color })),
  ];
  return (
    <ChipGroup
      scroll
      leading={<MyBookingsButton />}
      label={t('schedule.discipline')}
      options={options}
      {...choice}
    />
  );
});
