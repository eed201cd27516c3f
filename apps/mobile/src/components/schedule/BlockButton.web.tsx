import type { ReactElement } from 'react';

import { Icon } from '@components/ui/Icon';
import { BLOCK_LINE_HEIGHT } from '@utils/blockFace';

import type { BlockButtonProps } from './BlockButton';

/** A week has up to 150 of these, and plain elements cost a fraction of react-native-web's. */
export function BlockButton({ face, frame, onPress }: BlockButtonProps): ReactElement {
  const share = 100 / face.edges.length;
  const stops = face.edges.map((color, index) => `${color} 0 ${(index + 1) * share}%`);
  const background = `linear-gradient(90deg, ${stops.join()}) top / 100% 3px no-repeat ${face.ground}`;

  return (
    <button
      type="button"
      aria-label={face.label}
      onClick={onPress}
      className="absolute flex flex-col items-center overflow-hidden rounded-[9px] border border-white pt-1.5 font-sans text-[11px] active:opacity-70"
      style={{ ...frame, background, lineHeight: `${BLOCK_LINE_HEIGHT}px` }}
    >
      {face.lines.map(({ text, color, bold, struck }, index) => (
        <span
          key={index}
          className={`max-w-full truncate ${bold ? 'font-bold' : ''} ${struck ? 'line-through' : ''}`}
          style={{ color }}
        >
          {text}
        </span>
      ))}
      {face.icon && <Icon {...face.icon} size={BLOCK_LINE_HEIGHT} />}
    </button>
  );
}
