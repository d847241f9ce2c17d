/** Starts counting the taps that land on a page. Gives a function that reads the count. */
export async function countTaps(page) {
  const tally = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener('pointerdown', () => counted.taps++, true);
    return counted;
  });
  return () => tally.evaluate(({ taps }) => taps);
}
