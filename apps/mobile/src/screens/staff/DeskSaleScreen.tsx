import { useState, type ReactElement, type ReactNode } from 'react';

import { MemberSearch } from '@components/members/MemberSearch';
import { SaleForm } from '@components/members/SaleForm';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { useWording } from '@contexts/Wording';
import { useMemberFile } from '@hooks/useMembers';
import type { ScreenProps } from '@routes/defineScreen';

function SaleToMember({ id, header }: { id: string; header: ReactNode }): ReactElement {
  const file = useMemberFile(id);
  return file.data ? (
    <SaleForm header={header} buyer={file.data.profile} plans={file.data.entitlements} />
  ) : (
    <Screen header={header}>
      <QueryView query={file}>{() => null}</QueryView>
    </Screen>
  );
}

export function DeskSaleScreen({
  route,
}: ScreenProps<{ memberId?: string } | undefined>): ReactElement {
  const { t } = useWording();
  const [chosen, setChosen] = useState<{ id?: string; email: string }>();
  const memberId = route.params?.memberId ?? chosen?.id;
  const header = (
    <DetailHeader title={t('desk.sale.title')} onBack={chosen && (() => setChosen(undefined))} />
  );

  if (memberId) return <SaleToMember key={memberId} id={memberId} header={header} />;
  if (chosen) {
    return (
      <SaleForm
        header={header}
        buyer={{ email: chosen.email, display_name: null, avatar_url: null, role: 'member' }}
      />
    );
  }
  return (
    <Screen header={header}>
      <Card>
        <MemberSearch onPick={setChosen} onNewcomer={(email) => setChosen({ email })} />
      </Card>
    </Screen>
  );
}
