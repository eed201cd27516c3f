import type { RosterEntry } from '@center/core/contracts';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { Icon } from '@components/ui/Icon';
import { Touchable } from '@components/ui/Touchable';
import { useWording } from '@contexts/Wording';
import { useErrorText } from '@hooks/useErrorText';
import { useMarkAttendance } from '@hooks/useTimetable';
import { showToast } from '@utils/toast';

export function AttendanceBox({ entry, name }: { entry: RosterEntry; name: string }): ReactElement {
  const { t } = useWording();
  const errorText = useErrorText();
  const mark = useMarkAttendance(entry.id);
  const attended = (mark.isPending ? mark.variables : entry.status) === 'attended';

  function toggle(): void {
    void selectionAsync();
    mark.mutate(attended ? 'no_show' : 'attended', {
      onError: (error) => showToast(`${name}: ${errorText(error)}`, 'danger'),
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={attended}
      aria-label={t('staff.roster.attended', { name })}
      onPress={toggle}
      className="w-[44px] items-center justify-center rounded-xl"
    >
      <Icon
        name={attended ? 'checkmark-circle' : 'ellipse-outline'}
        size={34}
        color={attended ? 'success' : 'outline'}
      />
    </Touchable>
  );
}
