import { MINUTE, parseTypedTime } from '@center/core';
import { dateInput } from '@center/core/contracts/fields';
import { useState, type ChangeEvent, type ReactElement } from 'react';

import { Icon } from '@components/ui/Icon';
import { useWording } from '@contexts/Wording';
import { dayFirst } from '@utils/dayFirst';

import type { WallClockProps } from './WallClockInput';

const QUARTER_HOURS = Array.from({ length: 96 }, (_, quarter) =>
  new Date(quarter * 15 * MINUTE).toISOString().slice(11, 16),
);

const MODES = {
  date: {
    icon: 'calendar',
    write: dayFirst,
    read: (text: string) => dateInput.safeParse(text).data,
  },
  time: { icon: 'time', write: (time: string) => time, read: parseTypedTime },
} as const;

/**
 * A text field, with the browser's picker under its icon. The browser's own fields follow its
 * language rather than the app's, and would show 6 January at 19:00 as 01/06 and 07:00 PM.
 */
export function WallClockInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  disabled,
  ref,
}: WallClockProps): ReactElement {
  const { t } = useWording();
  const { icon, write, read } = MODES[mode];
  const [text, setText] = useState(write(value));

  function type(typed: string): void {
    setText(typed);
    onChange(read(typed) ?? '');
  }

  const picker = {
    value,
    disabled,
    // The keyboard has the text field.
    tabIndex: -1,
    'aria-label': t(`staff.picker.${mode}`),
    className:
      'absolute inset-0 h-full w-full cursor-pointer text-[1rem] opacity-0 disabled:cursor-default',
    onChange: ({ target }: ChangeEvent<HTMLInputElement | HTMLSelectElement>) =>
      type(write(target.value)),
  };
  return (
    <div className="relative">
      <input
        ref={ref}
        value={text}
        disabled={disabled}
        autoComplete="off"
        aria-label={label}
        aria-invalid={invalid}
        onChange={({ target }) => type(target.value)}
        onBlur={() => value && setText(write(value))}
        className={`bg-inset text-ink disabled:text-muted disabled:border-line min-h-12 w-full rounded-xl border py-3 pl-3.5 pr-[44px] font-sans text-[1rem] leading-[22px] ${invalid ? 'border-danger !outline-danger' : 'border-outline'}`}
      />
      <div className="absolute inset-y-0 right-0 flex w-[44px] items-center justify-center">
        <Icon name={icon} color={disabled ? 'faded' : 'brand'} />
        {mode === 'date' ? (
          <input
            type="date"
            {...picker}
            onClick={({ currentTarget }) => currentTarget.showPicker()}
          />
        ) : (
          <select {...picker}>
            {[...new Set([value, ...QUARTER_HOURS])].sort().map((time) => (
              <option key={time}>{time}</option>
            ))}
          </select>
        )}
      </div>
    </div>
  );
}
