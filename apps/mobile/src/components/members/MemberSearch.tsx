import type { Profile } from '@center/core/contracts';
import { emailInput } from '@center/core/contracts/fields';
import { useState, type ReactElement } from 'react';

import { Field } from '@components/ui/Field';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { Skeleton } from '@components/ui/Skeleton';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useMemberSearch } from '@hooks/useMembers';
import { useSettled } from '@hooks/useSettled';

import { MemberRow } from './MemberRow';

interface Props {
  onPick: (member: Profile) => void;
  /** Offered when what was typed is an e-mail address that no account has. */
  onNewcomer?: (email: string) => void;
}

export function MemberSearch({ onPick, onNewcomer }: Props): ReactElement {
  const { t } = useWording();
  const [text, setText] = useState('');
  const asked = useSettled(text.trim());
  const search = useMemberSearch(asked);
  const found = asked === text.trim() && !search.isPlaceholderData ? search.data : undefined;
  const email = emailInput.safeParse(asked).data;
  const newcomer = found?.every((member) => member.email !== email) ? email : undefined;
  const offer = onNewcomer && newcomer ? () => onNewcomer(newcomer) : undefined;

  function pickTheOnlyOne(): void {
    if (found?.length === 1 && found[0] && !offer) onPick(found[0]);
    else if (found?.length === 0) offer?.();
  }

  return (
    <>
      <Field
        label={t('desk.members.search')}
        hint={onNewcomer && t('desk.members.newcomerHint')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={pickTheOnlyOne}
        maxLength={100}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      {offer && (
        <ListRow
          icon="person-add"
          title={t('desk.members.sellToNewcomer')}
          subtitle={newcomer}
          onPress={offer}
        />
      )}
      <QueryView query={search} skeleton={<Skeleton className="h-24 rounded-2xl" />}>
        {(members) =>
          members.map((member) => (
            <MemberRow key={member.id} member={member} onPress={() => onPick(member)} />
          ))
        }
      </QueryView>
      {found?.length === 0 && !offer && (
        <Text role="status" color="muted">
          {t('desk.members.none')}
        </Text>
      )}
    </>
  );
}
