import type { ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useWording } from '@contexts/Wording';
import { useIsNearCenter } from '@hooks/useNearby';
import { navigate } from '@routes/navigation';

export function NearbyShortcut(): ReactElement | null {
  const { t } = useWording();
  if (!useIsNearCenter()) return null;
  return (
    <Card testID="nearby-shortcut">
      <ListRow icon="location" title={t('home.nearby')} />
      <Button icon="qr-code" label={t('home.showCode')} onPress={() => navigate('Access')} />
    </Card>
  );
}
