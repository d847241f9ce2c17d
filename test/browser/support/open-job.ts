export async function tapPush(page, push) {
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('push-tap', { detail })), push);
}

/** Goes from the tabs to a request's screen, as a tap on its push notification does. */
export async function showJob(page, requestId) {
  await page.getByRole('tablist').waitFor();
  await tapPush(page, { requestId });
}

export async function openJob(openApp, user, requestId, options) {
  const page = await openApp(user, options);
  await showJob(page, requestId);
  return page;
}
