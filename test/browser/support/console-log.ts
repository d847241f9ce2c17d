/** Chromium's own notes on a refusal, a cut network or a socket closed early. The app handles each. */
const ordinary = [
  /Failed to load resource: the server responded with a status of 4\d\d/,
  /net::ERR_INTERNET_DISCONNECTED/,
  /WebSocket is closed before the connection is established/,
  // React Navigation causes this one, in development builds only.
  /props\.pointerEvents is deprecated/,
];

export function createConsoleLog() {
  const expected = [...ordinary];
  const complaints = [];
  return {
    watch(context) {
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()))
          complaints.push(`${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (failure) => complaints.push(failure.error().stack ?? String(failure.error())));
    },
    expect: (...patterns) => expected.push(...patterns),
    unexpected: () => complaints.filter((text) => !expected.some((pattern) => pattern.test(text))),
  };
}
