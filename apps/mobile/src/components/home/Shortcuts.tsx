import type { ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useWording } from '@contexts/Wording';
import { useOnline } from '@hooks/useOnline';
import { navigate } from '@routes/navigation';

const SHORTCUTS = [
  { route: 'Access', icon: 'qr-code', ground: 'bg-brand', worksOffline: true },
  { route: 'Schedule', icon: 'calendar', ground: 'bg-info', worksOffline: false },
  { route: 'Shop', icon: 'bag-handle', ground: 'bg-accent', worksOffline: false },
  { route: 'Community', icon: 'people', ground: 'bg-warning', worksOffline: true },
] as const;

export function Shortcuts(): ReactElement {
  const { t } = useWording();
  const online = useOnline();

  return (
    <Card flush className="flex-row flex-wrap gap-2.5 p-3">
      {SHORTCUTS.map(({ route, icon, ground, worksOffline }) => {
        const disabled = !online && !worksOffline;
        const ink = disabled ? 'muted' : 'white';
        return (
          <Touchable
            key={route}
            testID={`shortcut-${route}`}
            disabled={disabled}
            onPress={() => navigate(route)}
            className={`min-w-[7rem] grow basis-2/5 items-center gap-1.5 rounded-2xl px-2 py-3.5 ${disabled ? 'bg-line' : ground}`}
          >
            <Icon name={icon} size={28} color={ink} />
            <Text weight="bold" color={ink} numberOfLines={1} adjustsFontSizeToFit>
              {t(`home.shortcut.${route}`)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}
