import { useWindowDimensions } from 'react-native';

/** The calendar's header and the tab bar. */
const CHROME_HEIGHT = 350;

/** How much of the calendar's list or grid is in view before scrolling, in points. */
export function useFold(): number {
  return Math.max(1, useWindowDimensions().height - CHROME_HEIGHT);
}
