import type { Roster, SeriesScope } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { Icon } from '@components/ui/Icon';
import { ListRow } from '@components/ui/ListRow';
import { Touchable } from '@components/ui/Touchable';
import { useWording } from '@contexts/Wording';

const SCOPES = ['one', 'following'] as const;

interface Props {
  reach: Roster['reach'];
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

export function hasFollowing(reach: Roster['reach']): boolean {
  return reach.following.classes > 1;
}

/** This class, or the rest of its series too, each with how far it reaches. */
export function ScopeChoice({ reach, value, onChange }: Props): ReactElement {
  const { t } = useWording();
  return (
    <ChoiceGroup label={t('staff.scope.title')} className="gap-2">
      {SCOPES.map((scope) => {
        const selected = scope === value;
        const classes = t('staff.scope.classes', { count: reach[scope].classes });
        const members = t('staff.scope.members', { count: reach[scope].members });
        return (
          <Touchable
            key={scope}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(scope)}
            className={`rounded-2xl border-2 p-3 ${selected ? 'border-brand bg-brand-wash' : 'border-line'}`}
          >
            <ListRow
              title={t(`staff.scope.${scope}`)}
              subtitle={`${classes} · ${members}`}
              leading={
                <Icon
                  name={selected ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                  color={selected ? 'brand' : 'outline'}
                />
              }
            />
          </Touchable>
        );
      })}
    </ChoiceGroup>
  );
}
