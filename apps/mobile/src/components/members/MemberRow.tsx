import { nameOf } from '@center/core';
import type { Profile } from '@center/core/contracts';
import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@components/ui/Avatar';
import { ListRow } from '@components/ui/ListRow';
import { Pill } from '@components/ui/Pill';
import { useWording } from '@contexts/Wording';

export type Someone = Pick<Profile, 'display_name' | 'avatar_url' | 'email' | 'role'>;

interface Props extends Pick<ComponentProps<typeof ListRow>, 'subtitle' | 'trailing' | 'onPress'> {
  member: Someone;
}

export function MemberRow({ member, ...row }: Props): ReactElement {
  const { t } = useWording();
  return (
    <ListRow
      leading={<Avatar name={member.display_name} url={member.avatar_url} />}
      title={nameOf(member)}
      subtitle={member.display_name ? member.email : t('desk.members.unnamed')}
      trailing={member.role === 'staff' && <Pill label={t('staff.title')} />}
      {...row}
    />
  );
}
