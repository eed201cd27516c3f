import { announcementInput } from '@center/core/contracts/notifications';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AudienceCard } from '@components/staff/AudienceCard';
import { SubmitBar } from '@components/staff/SubmitBar';
import { Card } from '@components/ui/Card';
import { ConfirmDialog } from '@components/ui/ConfirmDialog';
import { DetailHeader } from '@components/ui/DetailHeader';
import { DiscardGuard } from '@components/ui/DiscardGuard';
import { FormField } from '@components/ui/FormField';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { useAnnounce } from '@hooks/useTimetable';
import type { ScreenProps } from '@routes/defineScreen';
import { showToast } from '@utils/toast';

const resolver = zodResolver(announcementInput.omit({ session_id: true }));

export function AnnounceScreen({
  route,
}: ScreenProps<{ classId?: string } | undefined>): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const announce = useAnnounce();
  const [classId, setClassId] = useState(route.params?.classId);
  const [isAsking, setAsking] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver,
    defaultValues: { title: '', body: '' },
  });

  useEffect(() => {
    if (announce.isSuccess) navigation.goBack();
  }, [announce.isSuccess, navigation]);

  const send = handleSubmit((message) => {
    setAsking(false);
    announce.mutate(
      { ...message, session_id: classId },
      { onSuccess: (count) => showToast(t('staff.announce.sent', { count })) },
    );
  });

  return (
    <Screen
      header={
        <DetailHeader title={t('staff.announce.title')} subtitle={t('staff.announce.about')} />
      }
      footer={
        <SubmitBar
          icon="megaphone"
          label={t('staff.announce.send')}
          error={announce.error}
          loading={announce.isPending}
          onPress={handleSubmit(() => setAsking(true))}
        />
      }
    >
      <AudienceCard classId={classId} onChange={setClassId} />
      <Card>
        <FormField
          control={control}
          name="title"
          label={t('staff.announce.subject')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('body')}
        />
        <FormField
          control={control}
          name="body"
          label={t('staff.announce.body')}
          hint={t('staff.announce.bodyHint')}
          multiline
        />
      </Card>
      {isAsking && (
        <ConfirmDialog
          visible
          title={t(classId ? 'staff.announce.askClass' : 'staff.announce.askEveryone')}
          message={t('staff.announce.final')}
          confirmLabel={t('staff.announce.send')}
          cancelLabel={t('ui.discard.keep')}
          onConfirm={send}
          onClose={() => setAsking(false)}
        />
      )}
      <DiscardGuard when={formState.isDirty && !announce.isSuccess} />
    </Screen>
  );
}
