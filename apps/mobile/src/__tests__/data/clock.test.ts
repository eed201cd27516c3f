import * as fc from 'fast-check';

import { learnServerTime, useClockStore } from '@stores/clock.store';

const offset = () => useClockStore.getState().offset;

/** One exchange with a server that is `ahead` of the phone, `up` ms away and `down` ms back. */
function exchange(ahead, [up, down]) {
  learnServerTime(1_000_000 + up + ahead, 1_000_000, 1_000_000 + up + down);
}

const skew = fc.integer({ min: -1e8, max: 1e8 });
const trip = fc.tuple(fc.nat(7000), fc.nat(7000));

test('the app is never ahead of the server, and as close as its quickest reply allows', () => {
  fc.assert(
    fc.property(skew, fc.array(trip, { minLength: 1 }), (ahead, trips) => {
      useClockStore.setState({ offset: null });
      trips.forEach((each) => exchange(ahead, each));
      expect(offset()).toBe(ahead - Math.min(...trips.map(([, down]) => down)));
    }),
    { seed: 1 },
  );
});

test('a phone clock that was changed is corrected by the next reply', () => {
  fc.assert(
    fc.property(skew, skew, trip, (before, after, [up, down]) => {
      useClockStore.setState({ offset: before });
      exchange(after, [up, down]);
      expect(Math.abs(offset() - after)).toBeLessThanOrEqual(Math.max(up, down));
    }),
    { seed: 1 },
  );
});
