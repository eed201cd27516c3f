import { useEffect, useRef, type KeyboardEvent, type ReactElement } from 'react';

import type { ChoiceGroupProps } from './ChoiceGroup';
import { View } from './View';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function optionsIn(group: HTMLElement | null): HTMLElement[] {
  return Array.from(group?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? []);
}

function isChosen(option: HTMLElement): boolean {
  return option.matches('[aria-checked=true], [aria-selected=true]');
}

function moveByArrow(event: KeyboardEvent<HTMLElement>): void {
  const step = STEPS[event.key];
  // With Alt or Cmd, the arrows are the browser's Back and Forward.
  if (!step || event.altKey || event.metaKey) return;
  event.preventDefault();
  const options = optionsIn(event.currentTarget);
  const from = options.findIndex((option) => option === event.target);
  const next = options.at((from + step) % options.length);
  next?.focus();
  if (options.some(isChosen)) next?.click();
}

/** One stop for the Tab key. The arrows move the choice, or only the focus while there is none. */
export function ChoiceGroup({
  role = 'radiogroup',
  label,
  ...rest
}: ChoiceGroupProps): ReactElement {
  const group = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const options = optionsIn(group.current);
    const stop = options.find(isChosen) ?? options[0];
    for (const option of options) {
      const tabIndex = option === stop ? 0 : -1;
      // Setting it on the focused option makes the browser lay the page out there and then.
      if (option.tabIndex !== tabIndex) option.tabIndex = tabIndex;
    }
  });

  return (
    <div ref={group} style={{ display: 'contents' }} onKeyDown={moveByArrow}>
      <View role={role} aria-label={label} {...rest} />
    </div>
  );
}
