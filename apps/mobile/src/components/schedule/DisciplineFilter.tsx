import { memo, type ReactElement } from 'react';

import { ChipGroup } from '@components/ui/ChipGroup';
import { useWording } from '@contexts/Wording';
import { useDisciplines } from '@hooks/useDisciplines';

import { MyBookingsButton } from './MyBookingsButton';

interface Props {
  /** A discipline's id, or null for all. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export const DisciplineFilter = memo(function DisciplineFilter(choice: Props): ReactElement {
  const { t, format } = useWording();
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
