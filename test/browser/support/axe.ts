import axe from 'axe-core';

/** What axe finds wrong in a page, or in one element of it. */
export async function axeFindings(page, element) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  return page.evaluate(async (within) => {
    // Preloading would put copies of our styles inline, which the back office forbids.
    const options = { resultTypes: ['violations'], preload: false, selectors: false };
    const { violations } = await window.axe.run(within ?? document, options);
    return violations.flatMap(({ id, impact, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, impact, html, failureSummary })),
    );
  }, element);
}
