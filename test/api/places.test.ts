import { findCity, reversePlace, searchPlaces } from '@oddjobs/core/api/places';
import { metresBetween } from '@oddjobs/core/geo';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newCustomer } from '../support/scenes';
import { serverForFile } from '../support/server-for-file';

const server = await serverForFile();
const { call } = await newCustomer(server);

const search = (q, position = {}) => call(searchPlaces, { query: { q, ...position } });
const namesFor = async (q, position = {}) => (await search(q, position)).map((place) => place.display_name);
const reverse = (lat, lng) => call(reversePlace, { query: { lat, lng } });

async function expectFirst(typed, name) {
  const [first = ''] = await namesFor(typed);
  expect(first.slice(0, name.length + 1)).toBe(`${name},`);
}

describe('search', () => {
  test('answers with a point and a full name', async () => {
    const [{ lat, lon, display_name }] = await search('MG Road, Bengaluru');
    expect(display_name).toBe('MG Road, Bengaluru, Karnataka, India');
    expect(`${lat} ${lon}`).toMatch(/^12\.\d{4} 77\.\d{4}$/);
    expect(
      metresBetween({ lat: Number(lat), lng: Number(lon) }, { lat: 12.9716, lng: 77.5946 }),
    ).toBeLessThan(2000);
  });

  test.each([
    ['koramangala', 'Koramangala, Bengaluru'],
    ['indira nagar lucknow', 'Indira Nagar, Lucknow'],
    ['Bangalore Whitefield', 'Whitefield, Bengaluru'],
    ['m.g. rd bangalore', 'MG Road, Bengaluru'],
    ['t.nagar', 'T Nagar, Chennai'],
    ['SR Nagar, Hyd', 'Sanjeev Reddy Nagar, Hyderabad'],
    ['andheri e', 'Andheri East, Mumbai'],
    ['koramangala 5th block', 'Koramangala, Bengaluru'],
    ['sec-56 gurgaon', 'Sector 56, Gurugram'],
    ['Sector 7, Rohini, Delhi', 'Rohini Sector 7, Delhi'],
    ['Baramati, Pune', 'Baramati, Pune district'],
    ['Koyali, Pune district', 'Koyali, Pune district'],
    ['Singhadwar, Puri', 'Singhadwar, Puri'],
    ['New Delhi', 'New Delhi'],
    ['Aurangabad, Bihar', 'Aurangabad, Bihar'],
  ])('finds the place %s', expectFirst);

  test.each([
    ['ko', 'Kolkata'],
    ['kora', 'Koramangala, Bengaluru'],
    ['Koramangala, Banga', 'Koramangala, Bengaluru'],
    ['Banjara Hills Hyde', 'Banjara Hills, Hyderabad'],
    ['Gandhi Nagar, Chenn', 'Gandhi Nagar, Chennai'],
    ['Bandra West, Mumbai, Ma', 'Bandra West, Mumbai'],
  ])('completes %s', expectFirst);

  test.each([
    ['Bombay', 'Mumbai'],
    ['Allahabad', 'Prayagraj'],
    ['Salt Lake, Calcutta', 'Salt Lake, Kolkata'],
    ['Hydrabad', 'Hyderabad'],
    ['Ahemdabad', 'Ahmedabad'],
    ['Koramangla, Bangaluru', 'Koramangala, Bengaluru'],
    ['Marathalli', 'Marathahalli, Bengaluru'],
    ['Whitefeild', 'Whitefield, Bengaluru'],
    ['मुंबई', 'Mumbai'],
    ['ग़ाज़ियाबाद', 'Ghaziabad'],
    ['लाजपत नगर, दिल्ली', 'Lajpat Nagar, Delhi'],
    ['सेक्टर ६२ नोएडा', 'Sector 62, Noida'],
  ])('knows %s as %s', expectFirst);

  test.each([
    ['560034', 'Koramangala, Bengaluru'],
    ['PIN: 560 034', 'Koramangala, Bengaluru'],
    ['५६००३४', 'Koramangala, Bengaluru'],
    ['Xyzzy Nagar, Bengaluru 560034', 'Koramangala, Bengaluru'],
    ['Gandhi Nagar 110031', 'Gandhi Nagar, Delhi'],
    ['Whitefield, Bangalore 560001', 'Whitefield, Bengaluru'],
    ['Kothrud, Pune 560034', 'Kothrud, Pune'],
  ])('weighs the PIN code in %s', expectFirst);

  test.each([
    ['Flat 304, 5th Cross, Koramangala, Bangalore 560034', 'Koramangala, Bengaluru'],
    ['#12, 3rd main, 6th block, koramangala, bengaluru, karnataka, india', 'Koramangala VI Block, Bengaluru'],
    ['B-402, Gokul CHS, Andheri (W), near Juhu, Mumbai-53', 'Andheri West, Mumbai'],
    ['H.No. 45, Gali no 3\nLaxmi Nagar\nDelhi-110092', 'Laxmi Nagar, Delhi'],
    ['prestige shantiniketan whitefield bangalore', 'Whitefield, Bengaluru'],
    ['Hulimavu, Bannerghatta Road, Bangalore', 'Hulimavu, Bengaluru'],
    ['A-12, Sector 27, Noida, UP', 'Sector 27, Noida'],
    ['Vashi, Navi Mumbai, Thane. Ph 98765 43210', 'Vashi, Navi Mumbai'],
    ['Vill Sarhari, Dist Gorakhpur, UP', 'Sarhari, Gorakhpur district'],
  ])('reads the address %j', expectFirst);

  test('puts near places first, but not before a city that is named', async () => {
    expect((await namesFor('Indira Nagar', { lat: 26.85, lng: 80.95 }))[0]).toContain('Lucknow');
    const bengaluru = { lat: 12.97, lng: 77.59 };
    expect((await namesFor('Indira Nagar', bengaluru))[0]).toContain('Bengaluru');
    expect((await namesFor('Indira Nagar, Lucknow', bengaluru))[0]).toContain('Lucknow');
    expect((await namesFor('Delhi', { lat: 23.03, lng: 72.59 }))[0]).toBe('Delhi, India');
  });

  test("tells a city's namesakes apart, and finds each again by the name that it gave", async () => {
    const both = (await namesFor('Shastri Nagar, Delhi')).slice(0, 2).sort();
    expect(both).toEqual(['Shastri Nagar (110031), Delhi, India', 'Shastri Nagar (110052), Delhi, India']);
    for (const name of both) expect((await namesFor(name))[0]).toBe(name);
  });

  test.each([
    ['Xyzzy Nagar, Bengaluru', 'Bengaluru'],
    ['xyzzy nagar bangaluru', 'Bengaluru'],
    ['5th Cross, Bangalore', 'Bengaluru'],
    ['Sarjapur Road, Bangalore', 'Bengaluru'],
    ['Rajiv Gandhi Nagar, Delhi', 'Delhi'],
    ['Sector 29, Gurgaon', 'Gurugram'],
    ['Koregaon Park, Pune', 'Pune'],
    ['Gandhi Nagar, Hosur', 'Hosur'],
    ['Xyzzy Nagar, Baramati', 'Baramati'],
  ])('does not guess at %s, but knows its city', async (q, name) => {
    expect(await namesFor(q)).toEqual([]);
    const { city } = await call(findCity, { query: { q } });
    expect(city.display_name.split(', ')[0]).toBe(name);
  });

  test.each(['?!, ...', '%', '🏠', '899999', "'; drop table places; --", 'x'.repeat(300)])(
    'finds neither place nor city in nonsense (%#)',
    async (q) => {
      expect(await search(q)).toEqual([]);
      expect(await call(findCity, { query: { q } })).toEqual({ city: null });
    },
  );

  test.each(['', '   ', 'x'.repeat(301)])('refuses an empty or overlong query (%#)', async (q) => {
    await expect(search(q)).rejects.toMatchObject({
      code: 'invalidInput',
      fields: { q: 'placeQueryLength' },
    });
  });

  test('gives a short list without repeats for any text at any position', async () => {
    const word = fc.oneof(
      fc.constantFrom(',', 'near', 'sector', '5', 'nagar', 'Delhi', 'Pune', 'UP', 'India', '560034', 'ra'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }),
    );
    const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
    await fc.assert(
      fc.asyncProperty(fc.array(word), degrees(90), degrees(180), async (words, lat, lng) => {
        const names = await namesFor(`${words.join(' ')}.`, { lat, lng });
        expect(names).toEqual([...new Set(names)].slice(0, 8));
      }),
      { seed: 4 },
    );
  });
});

describe('reverse', () => {
  test.each([
    ['Koramangala, Bengaluru, Karnataka, India', 12.9352, 77.6245],
    ['MG Road, Bengaluru, Karnataka, India', 12.9716, 77.5946],
    ['Connaught Place, Delhi, India', 28.6315, 77.2167],
    ['Vashi, Navi Mumbai, Maharashtra, India', 19.0771, 72.9986],
    ['T Nagar, Chennai, Tamil Nadu, India', 13.0418, 80.2341],
    ['Leh, Ladakh, India', 34.165, 77.584],
  ])('names %s as its residents would', async (name, lat, lng) => {
    expect((await reverse(lat, lng)).display_name).toBe(name);
  });

  test.each([
    [0, 0],
    [6.93, 79.86],
    [37.42, -122.08],
    [-90, 180],
  ])('says that %d, %d is outside India', async (lat, lng) => {
    await expect(reverse(lat, lng)).rejects.toMatchObject({ code: 'outsideIndia' });
  });

  test.each([91, '', 'north', 'Infinity'])('refuses the latitude %j', async (lat) => {
    await expect(reverse(lat, 77)).rejects.toMatchObject({
      code: 'invalidInput',
      fields: { lat: expect.any(String) },
    });
  });
});
