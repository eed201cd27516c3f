import { MAX_POST_PHOTOS } from '@center/core';
import type { Dispatch, ReactElement, SetStateAction } from 'react';

import { PhotoSources } from '@components/photos/PhotoSources';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { Picture } from '@components/ui/Picture';
import { Pill } from '@components/ui/Pill';
import { SectionTitle } from '@components/ui/SectionTitle';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import type { PhotoPicker } from '@hooks/usePhotoPicker';

interface Props {
  photos: string[];
  onChange: Dispatch<SetStateAction<string[]>>;
  picker: PhotoPicker;
  disabled: boolean;
}

export function DraftPhotos({ photos, onChange, picker, disabled }: Props): ReactElement {
  const { t } = useWording();
  const isFull = photos.length >= MAX_POST_PHOTOS;
  return (
    <Card>
      <SectionTitle
        title={t('community.photos.title')}
        trailing={<Pill label={`${photos.length}/${MAX_POST_PHOTOS}`} />}
      />
      <PhotoSources picker={picker} disabled={disabled || isFull} />
      {isFull && !picker.problem && <Text variant="small">{t('community.photos.full')}</Text>}
      {photos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((uri, index) => (
            <View key={uri} testID="draft-photo" className="w-1/2 p-1 sm:w-1/4">
              <View className="bg-line aspect-[4/3] items-end overflow-hidden rounded-2xl p-1">
                <Picture
                  uri={uri}
                  label={t('community.photos.label', { number: index + 1, total: photos.length })}
                />
                <IconButton
                  icon="close"
                  label={t('community.photos.remove', { number: index + 1 })}
                  disabled={disabled}
                  onPress={() => onChange((all) => all.filter((other) => other !== uri))}
                />
              </View>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
