import { nameOf } from '@center/core';
import type { Profile } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { MemberSearch } from '@components/members/MemberSearch';
import { SubmitBar } from '@components/staff/SubmitBar';
import { Banner } from '@components/ui/Banner';
import { Sheet } from '@components/ui/Sheet';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useErrorText } from '@hooks/useErrorText';
import { useAddToClass } from '@hooks/useTimetable';
import { navigate } from '@routes/navigation';
import { showToast } from '@utils/toast';

interface Props {
  classId: string;
  onClose: () => void;
}

function AddMemberSheet({ classId, onClose }: Props): ReactElement {
  const { t } = useWording();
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
      {/* A steady height, so that the field stays put as the results change. */}
      <View className="min-h-96 gap-3">
        <MemberSearch onPick={pick} />
      </View>
    </Sheet>
  );
}

export function AddMember({ classId }: { classId: string }): ReactElement {
  const { t } = useWording();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SubmitBar
        variant="secondary"
        icon="person-add"
        label={t('staff.roster.add')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <AddMemberSheet classId={classId} onClose={() => setOpen(false)} />}
    </>
  );
}
