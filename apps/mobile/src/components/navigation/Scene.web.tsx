import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';

/**
 * A covered screen stays in the page. This takes it out of sight and out of the keyboard's way
 * and, unlike `display` or `visibility`, keeps its layout for its return.
 */
export function Scene({ children }: PropsWithChildren): ReactElement {
  const isCovered = !useIsFocused();
  const content = useRef<HTMLDivElement>(null);
  const hasContent = Boolean(children);

  // Measuring a screen that was drawn ahead lays it out now, and not when it is first opened.
  useEffect(() => void content.current?.getBoundingClientRect(), [hasContent]);

  return (
    <div className={`view flex-1 ${isCovered ? '[content-visibility:hidden]' : ''}`}>
      {/* The navigator switches pointer-events, which every element below would then inherit anew. */}
      <div ref={content} className="view pointer-events-auto flex-1">
        {children}
      </div>
    </div>
  );
}
