import { nameOf } from '@center/core';
import type { RosterEntry } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { ConfirmWrite } from '@components/staff/ConfirmWrite';
import { Button } from '@components/ui/Button';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import { useWording } from '@contexts/Wording';
import { useRemoveFromClass } from '@hooks/useTimetable';
import { navigate } from '@routes/navigation';

interface Props {
  entry: RosterEntry;
  onClose: () => void;
}

export function RosterEntrySheet({ entry, onClose }: Props): ReactElement {
  const { t } = useWording();
  const remove = useRemoveFromClass(entry.id);
  const [isRemoving, setRemoving] = useState(false);
  const name = nameOf(entry.member);

  function openFile(): void {
    onClose();
    navigate('MemberFile', { id: entry.profile_id });
  }

  return (
    <Sheet
      visible
      title={name}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('staff.roster.remove')}
          onPress={() => setRemoving(true)}
        />
      }
    >
      <ListRow
        icon="medkit"
        tone="danger"
        caption={t('profile.emergencyContact')}
        title={entry.member.emergency_contact ?? t('staff.roster.noContact')}
      />
      <ListRow
        icon="person"
        tone="info"
        title={t('staff.roster.openFile')}
        subtitle={entry.member.email}
        onPress={openFile}
      />
      {isRemoving && (
        <ConfirmWrite
          destructive
          title={t('staff.roster.removeTitle', { name })}
          message={t('staff.roster.removeHint')}
          confirmLabel={t('staff.roster.remove')}
          done={t('staff.roster.removed', { name })}
          write={remove}
          input={undefined}
          onDone={onClose}
          onClose={() => setRemoving(false)}
        />
      )}
    </Sheet>
  );
}
