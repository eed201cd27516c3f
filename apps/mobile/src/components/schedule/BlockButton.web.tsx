import type { ReactElement } from 'react';

import { Icon } from '@components/ui/Icon';
import { BLOCK_LINE_HEIGHT } from '@utils/blockFace';

import type { BlockButtonProps } from './BlockButton';

/** A week has up to 150 of these, so each is as few elements as can be: its stripe is a background. */
export function BlockButton({ face, frame, onPressIn, onPress }: BlockButtonProps): ReactElement {
  const share = 100 / face.edges.length;
  const stops = face.edges.map((color, index) => `${color} 0 ${(index + 1) * share}%`);
  const backgroundImage = `linear-gradient(90deg, ${stops.join()})`;

  return (
    <button
      type="button"
      aria-label={face.label}
      onPointerDown={onPressIn}
      onClick={onPress}
      className="absolute flex flex-col items-center rounded-[9px] border border-white bg-[length:100%_3px] bg-no-repeat pt-1.5 text-[11px] [contain:size_layout] active:opacity-70"
      style={{
        ...frame,
        backgroundColor: face.ground,
        backgroundImage,
        lineHeight: `${BLOCK_LINE_HEIGHT}px`,
      }}
    >
      {face.lines.map(({ text, color, bold, struck }, index) => (
        <span
          key={index}
          className={`w-full overflow-clip text-ellipsis whitespace-nowrap ${bold ? 'font-bold' : ''} ${struck ? 'line-through' : ''}`}
          style={{ color }}
        >
          {text}
        </span>
      ))}
      {face.icon && <Icon {...face.icon} size={BLOCK_LINE_HEIGHT} />}
    </button>
  );
}
