import { PET, SCAN_EVENT } from '../../test/support/records';
import { findLatestScanWhileLost } from './scans';

const lostPet = { ...PET, lostSince: '2027-01-09T00:00:00Z' };

it('prefers a finder’s scan to a later view of the shared link', () => {
  const webView = {
    ...SCAN_EVENT,
    source: 'web',
    consent: false,
    lastActivityAt: '2027-01-10T00:00:00Z',
  };

  expect(findLatestScanWhileLost([webView, SCAN_EVENT], lostPet)).toBe(SCAN_EVENT);
});

it('ignores a scan from before the pet was lost', () => {
  expect(
    findLatestScanWhileLost([{ ...SCAN_EVENT, lastActivityAt: '2027-01-08T00:00:00Z' }], lostPet),
  ).toBeUndefined();
});
