import type { Profile } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberSearch } from '@components/members/MemberSearch';
import { Banner } from '@components/ui/Banner';
import { Sheet } from '@components/ui/Sheet';
import { useErrorText } from '@hooks/useErrorText';
import { useAddToClass } from '@hooks/useTimetable';
import { navigate } from '@routes/navigation';
import { nameOf } from '@utils/members';
import { showToast } from '@utils/toast';

interface Props {
  classId: string;
  onClose: () => void;
}

export function AddMemberSheet({ classId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const add = useAddToClass(classId);
  const [chosen, setChosen] = useState<Profile>();

  function pick(member: Profile): void {
    setChosen(member);
    add.mutate(member.id, {
      onSuccess: ({ status }) => {
        const name = nameOf(member);
        showToast(
          t(status === 'waitlisted' ? 'staff.roster.queued' : 'staff.roster.added', { name }),
        );
        onClose();
      },
    });
  }

  function openFile(id: string): void {
    onClose();
    navigate('MemberFile', { id });
  }

  const refusal = chosen && add.error && (
    <Banner
      tone="danger"
      message={`${nameOf(chosen)}: ${errorText(add.error)}`}
      action={{ label: t('staff.roster.openFile'), onPress: () => openFile(chosen.id) }}
    />
  );
  return (
    <Sheet visible title={t('staff.roster.add')} onClose={onClose} footer={refusal}>
      <MemberSearch onPick={pick} />
    </Sheet>
  );
}
