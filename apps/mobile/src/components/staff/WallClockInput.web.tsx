import type { ReactElement } from 'react';

import type { WallClockProps } from './WallClockInput';

/** Keeps the year to four digits. */
const LAST_DAY = '2199-12-31';

/** The browser's own picker, whose value is a wall time already. */
export function WallClockInput({
  mode,
  label,
  onChange,
  invalid,
  ...input
}: WallClockProps): ReactElement {
  return (
    <input
      type={mode}
      max={mode === 'date' ? LAST_DAY : undefined}
      aria-label={label}
      aria-invalid={invalid}
      onChange={({ target }) => onChange(target.value)}
      className={`bg-inset text-ink disabled:text-muted disabled:border-line min-h-12 w-full min-w-0 rounded-xl border px-3.5 py-2.5 font-sans text-[1rem] ${invalid ? 'border-danger' : 'border-outline'}`}
      {...input}
    />
  );
}
