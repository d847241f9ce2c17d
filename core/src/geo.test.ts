import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isAtJob, isPinCorrection, metresBetween, snapToGrid } from './geo';

const job = { lat: 12.9716, lng: 77.5946 };
/** On geolib's sphere, which has the equator's radius. */
const METRES_PER_DEGREE = 111_319.5;
const north = (metres) => ({ ...job, lat: job.lat + metres / METRES_PER_DEGREE });
const east = (metres) => ({
  ...job,
  lng: job.lng + metres / METRES_PER_DEGREE / Math.cos((job.lat * Math.PI) / 180),
});

test.each([north, east])('arrival reaches 500 m and a pin moves 5 km, going %o', (going) => {
  expect([0, 500, 501].map((metres) => isAtJob(going(metres), job))).toEqual([true, true, false]);
  expect([5000, 5001].map((metres) => isPinCorrection(going(metres), job))).toEqual([true, false]);
});

test('a snapped point is in the neighbourhood, and is the same for homes hundreds of metres apart', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  const inIndia = fc.record({ lat: degrees(6, 37), lng: degrees(68, 98) });
  const step = fc.constantFrom(-0.0024, 0, 0.0024);
  fc.assert(
    fc.property(inIndia, step, step, (home, up, across) => {
      const snapped = snapToGrid(home);
      expect(metresBetween(home, snapped)).toBeLessThan(400);
      expect(snapToGrid({ lat: snapped.lat + up, lng: snapped.lng + across })).toEqual(snapped);
    }),
    { seed: 1 },
  );
});
