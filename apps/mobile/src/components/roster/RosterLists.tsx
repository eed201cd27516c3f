import { ENTRY_BEFORE_START_MS, hasStarted, MINUTE } from '@center/core';
import type { Roster, RosterEntry } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { Pill } from '@components/ui/Pill';
import { SectionTitle } from '@components/ui/SectionTitle';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useAfterPaint } from '@hooks/useAfterPaint';
import { useNow } from '@hooks/useNow';

import { RosterEntrySheet } from './RosterEntrySheet';
import { RosterRow } from './RosterRow';

const FIRST_SCREENFUL = 8;

export function RosterLists({ roster }: { roster: Roster }): ReactElement {
  const { t } = useWording();
  const now = useNow(MINUTE);
  const [opened, setOpened] = useState<RosterEntry>();
  const { session, attendees, waitlist } = roster;
  const drawn =
    useAfterPaint(attendees).length > 0 ? attendees : attendees.slice(0, FIRST_SCREENFUL);
  const takesAttendance = hasStarted(session, now + ENTRY_BEFORE_START_MS);
  const here = attendees.filter(({ status }) => status === 'attended').length;
  const taken = attendees.length;

  const rowOf = (entry: RosterEntry): ReactElement => (
    <RosterRow
      key={entry.id}
      entry={entry}
      takesAttendance={takesAttendance && entry.status !== 'waitlisted'}
      onPress={() => setOpened(entry)}
    />
  );
  const note = takesAttendance
    ? t('staff.roster.here', { here, taken })
    : t('errors.request.too_early');

  return (
    <>
      <Card testID="roster">
        <SectionTitle
          title={t('staff.roster.title')}
          trailing={<Pill label={t('staff.taken', { taken, capacity: session.capacity })} />}
        />
        <Text variant="small" aria-live="polite" className="-mt-2">
          {taken > 0 ? note : t('booking.attendees.none')}
        </Text>
        {drawn.map(rowOf)}
      </Card>
      {waitlist.length > 0 && (
        <Card testID="waitlist">
          <SectionTitle title={t('staff.roster.waitlist')} />
          {waitlist.map(rowOf)}
        </Card>
      )}
      {opened && <RosterEntrySheet entry={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
