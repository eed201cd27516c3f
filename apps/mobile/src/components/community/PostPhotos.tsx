import { useState, type ReactElement } from 'react';

import { Picture } from '@components/ui/Picture';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { mediaUrl } from '@utils/mediaUrl';

const USUAL_SHAPE = 4 / 3;
const TALLEST_SHAPE = 1 / 2;
/** Which photos each column of the mosaic holds, by their number. They read from left to right. */
const COLUMNS: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

interface PhotoProps {
  url: string;
  label: string;
}

function Thumbnail({ url, label }: PhotoProps): ReactElement {
  return (
    <View className="bg-line flex-1">
      <Picture uri={mediaUrl(url, 'small')} label={label} />
    </View>
  );
}

function WholePhoto({ url, label }: PhotoProps): ReactElement {
  const [shape, setShape] = useState(USUAL_SHAPE);
  return (
    <View className="bg-inset overflow-hidden rounded-2xl" style={{ aspectRatio: shape }}>
      <Picture
        uri={mediaUrl(url, 'full')}
        label={label}
        fit="contain"
        onShape={(own) => setShape(Math.max(TALLEST_SHAPE, own))}
      />
    </View>
  );
}

interface Props {
  urls: string[];
  /** Each photo uncropped, one below the other. */
  whole?: boolean;
}

/** The mosaic has one height whatever it holds, so a list does not jump as photos load. */
export function PostPhotos({ urls, whole }: Props): ReactElement {
  const { t } = useWording();
  const Photo = whole ? WholePhoto : Thumbnail;
  const photos = urls.map((url, index) => (
    <Photo
      key={index}
      url={url}
      label={t('community.photos.label', { number: index + 1, total: urls.length })}
    />
  ));
  if (whole) return <View className="gap-2">{photos}</View>;

  const columns = COLUMNS[photos.length] ?? [];
  return (
    <View
      className="flex-row gap-1 overflow-hidden rounded-2xl"
      style={{ aspectRatio: USUAL_SHAPE }}
    >
      {columns.map((column, index) => (
        <View key={index} className="flex-1 gap-1">
          {column.map((place) => photos[place])}
        </View>
      ))}
    </View>
  );
}
