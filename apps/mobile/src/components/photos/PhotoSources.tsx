import { MAX_POST_PHOTOS } from '@center/core';
import type { ReactElement } from 'react';

import { SettingsBanner } from '@components/preferences/SettingsBanner';
import { Banner } from '@components/ui/Banner';
import { Button } from '@components/ui/Button';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import type { PhotoPicker } from '@hooks/usePhotoPicker';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'images' },
] as const;

interface Props {
  picker: PhotoPicker;
  disabled: boolean;
}

/** The camera and library buttons, and what went wrong with the last one pressed. */
export function PhotoSources({ picker, disabled }: Props): ReactElement {
  const { t } = useWording();
  const { pick, isPreparing, problem } = picker;
  const Notice = problem?.endsWith('Denied') ? SettingsBanner : Banner;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="secondary"
            icon={icon}
            label={t(`community.photos.source.${source}`)}
            disabled={disabled || isPreparing}
            onPress={() => void pick(source)}
            className="grow basis-36"
            testID={`photo-${source}`}
          />
        ))}
      </View>
      {problem && (
        <Notice
          tone="warning"
          message={t(`community.photos.problem.${problem}`, { max: MAX_POST_PHOTOS })}
        />
      )}
    </>
  );
}
