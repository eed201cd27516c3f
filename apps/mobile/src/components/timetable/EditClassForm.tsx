import { hasStarted, MINUTE } from '@center/core';
import type { Roster, SeriesScope } from '@center/core/contracts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { DetailHeader } from '@components/ui/DetailHeader';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useClassName } from '@hooks/useClassName';
import { useNow } from '@hooks/useNow';
import { useChangeClass, type ClassChanges } from '@hooks/useTimetable';
import { changesBetween, valuesOfClass, type ClassDraft } from '@utils/classForm';
import { showToast } from '@utils/toast';

import { ClassForm } from './ClassForm';
import { hasFollowing, ScopeChoice } from './ScopeChoice';

interface Props {
  roster: Roster;
  onCancelClass: () => void;
}

export function EditClassForm({ roster: { session, reach }, onCancelClass }: Props): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const zone = useCenter().time_zone;
  const now = useNow(MINUTE);
  const name = useClassName(session);
  const change = useChangeClass(session.id);
  const [initial] = useState(() => valuesOfClass(session, zone));
  const [awaitingScope, setAwaitingScope] = useState<ClassChanges>();
  const [scope, setScope] = useState<SeriesScope>('one');

  useEffect(() => {
    if (change.isSuccess) navigation.goBack();
  }, [change.isSuccess, navigation]);

  function save(changes: ClassChanges): void {
    setAwaitingScope(undefined);
    change.mutate(changes, { onSuccess: () => showToast(t('staff.saved')) });
  }

  function submit(draft: ClassDraft): void {
    const changes = changesBetween(initial, draft);
    if (hasFollowing(reach) && Object.keys(changes).length > 0) setAwaitingScope(changes);
    else save(changes);
  }

  return (
    <ClassForm
      header={<DetailHeader title={t('staff.editor.editTitle')} subtitle={name} />}
      initial={initial}
      subject={hasStarted(session, now) ? 'started' : 'upcoming'}
      save={change}
      onSubmit={submit}
    >
      <Text variant="small" className="px-1">
        {t('staff.editor.tellsMembers')}
      </Text>
      <Button variant="danger" label={t('staff.cancel.title')} onPress={onCancelClass} />
      {awaitingScope && (
        <ConfirmDialog
          visible
          title={t('staff.scope.title')}
          confirmLabel={t('common.save')}
          cancelLabel={t('ui.discard.keep')}
          onConfirm={() => save({ ...awaitingScope, scope })}
          onClose={() => setAwaitingScope(undefined)}
        >
          <ScopeChoice reach={reach} value={scope} onChange={setScope} />
        </ConfirmDialog>
      )}
    </ClassForm>
  );
}
