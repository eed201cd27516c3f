import { useState, type ReactElement } from 'react';

import { SwitchRow } from '@components/ui/SwitchRow';
import { useWording } from '@contexts/Wording';

import { USUAL_WEEKS, WeeksChoice } from './WeeksChoice';

interface Props {
  weeks: number;
  onChange: (weeks: number) => void;
}

export function RepeatFields({ weeks, onChange }: Props): ReactElement {
  const { t } = useWording();
  const [repeats, setRepeats] = useState(false);

  function toggle(isOn: boolean): void {
    setRepeats(isOn);
    onChange(isOn ? USUAL_WEEKS : 1);
  }

  return (
    <>
      <SwitchRow
        icon="repeat"
        label={t('staff.editor.repeat')}
        value={repeats}
        onValueChange={toggle}
      />
      {repeats && <WeeksChoice value={weeks} onChange={onChange} />}
    </>
  );
}
