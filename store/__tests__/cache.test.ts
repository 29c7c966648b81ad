import { observable } from '@legendapp/state';
import { evictOldestEntries } from '../cache';

test('eviction removes only the oldest entries that have the prefix', () => {
  const entries$ = observable({
    activity: { data: [], updatedAt: 1 },
    'voucher:a': { data: {}, updatedAt: 3 },
    'voucher:b': { data: {}, updatedAt: 2 },
    'voucher:c': { data: {}, updatedAt: 4 },
  });

  evictOldestEntries(entries$, 'voucher:', 2);

  expect(Object.keys(entries$.peek())).toEqual(['activity', 'voucher:a', 'voucher:c']);
});
