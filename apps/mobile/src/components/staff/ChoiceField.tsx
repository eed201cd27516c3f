import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChipGroup } from '@components/ui/ChipGroup';
import { useWording } from '@contexts/Wording';

import { Labelled } from './Labelled';

interface Props<Values extends FieldValues, Output> extends Pick<
  ComponentProps<typeof ChipGroup>,
  'label' | 'options'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A labelled `ChipGroup` bound to react-hook-form. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: Props<Values, Output>): ReactElement {
  const { t } = useWording();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Labelled ref={ref} label={label} error={fieldState.error && t('staff.chooseOne')}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
