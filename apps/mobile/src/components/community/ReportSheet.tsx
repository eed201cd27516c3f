import { reportInput } from '@center/core/contracts/community';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@components/ui/FormField';
import { FormSheet } from '@components/ui/FormSheet';
import { useWording } from '@contexts/Wording';
import { useReportPost } from '@hooks/useModeration';
import { showToast } from '@utils/toast';

export function ReportSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useWording();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportInput),
    defaultValues: { reason: '' },
  });
  const report = useReportPost(id, () => {
    showToast(t('community.report.sent'));
    onClose();
  });

  return (
    <FormSheet
      title={t('community.report.title')}
      isDirty={formState.isDirty}
      error={report.error}
      onClose={onClose}
      action={{
        label: t('community.report.send'),
        loading: report.isPending,
        onPress: handleSubmit(({ reason }) => report.mutate(reason)),
      }}
    >
      <FormField
        control={control}
        name="reason"
        multiline
        label={t('community.report.reason')}
        hint={t('community.report.hint')}
      />
    </FormSheet>
  );
}
