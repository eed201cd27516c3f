import type { Roster } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { Segmented } from '@components/ui/Segmented';
import { Sheet } from '@components/ui/Sheet';
import { Skeleton } from '@components/ui/Skeleton';
import { useWording } from '@contexts/Wording';
import { useClassName } from '@hooks/useClassName';
import { useRoster } from '@hooks/useTimetable';
import { useToday } from '@hooks/useToday';

import { ClassPicker } from './ClassPicker';
import { Labelled } from './Labelled';

function ClassAudience({ roster, onPress }: { roster: Roster; onPress: () => void }): ReactElement {
  const { t } = useWording();
  return (
    <ListRow
      icon="calendar"
      title={useClassName(roster.session)}
      subtitle={t('staff.announce.classReach', { count: roster.reach.one.members })}
      onPress={onPress}
    />
  );
}

function ChosenClass({ id, onPress }: { id: string; onPress: () => void }): ReactElement {
  return (
    <QueryView query={useRoster(id)} skeleton={<Skeleton className="h-11 rounded-2xl" />}>
      {(roster) => <ClassAudience roster={roster} onPress={onPress} />}
    </QueryView>
  );
}

interface Props {
  /** Without a class, the audience is everyone. */
  classId: string | undefined;
  onChange: (classId: string | undefined) => void;
}

export function AudienceCard({ classId, onChange }: Props): ReactElement {
  const { t } = useWording();
  const [day, setDay] = useState(useToday());
  const [isPicking, setPicking] = useState(false);

  function pick(id: string): void {
    onChange(id);
    setPicking(false);
  }

  return (
    <Card>
      <Labelled label={t('staff.announce.audience')}>
        <Segmented
          label={t('staff.announce.audience')}
          options={[
            { value: 'everyone', label: t('staff.announce.everyone') },
            { value: 'class', label: t('staff.announce.oneClass') },
          ]}
          value={classId ? 'class' : 'everyone'}
          onChange={(audience) => (audience === 'class' ? setPicking(true) : onChange(undefined))}
        />
      </Labelled>
      {classId ? <ChosenClass id={classId} onPress={() => setPicking(true)} /> : null}
      <Sheet
        visible={isPicking}
        title={t('staff.announce.pickClass')}
        onClose={() => setPicking(false)}
      >
        <ClassPicker day={day} onDayChange={setDay} onPick={pick} />
      </Sheet>
    </Card>
  );
}
