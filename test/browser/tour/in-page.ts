// These run in the browser, so each must stand alone.

/** What a user can reach now: the top sheet if one is open, and else the page. */
export const topLayer = () => [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;

/** Waits out fades, which would otherwise read as poor contrast. Spinners never end. */
export const animationsEnded = () =>
  Promise.allSettled(
    document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
      .map(({ finished }) => finished),
  ).then(() => undefined);

/** All that is shown or read out, but for the scale that the browser's map draws inside its picture. */
export const wordsOn = (layer) =>
  [...layer.querySelectorAll('*:not([role="img"] *)')]
    .filter((element) => element.checkVisibility())
    .flatMap(({ ariaLabel, alt, placeholder, dir, textContent }) => [
      ariaLabel,
      alt,
      placeholder,
      dir === 'auto' && textContent,
    ])
    .filter(Boolean);

/** Small targets, and text that is cut off or runs over, at its own size and at double. `abridged` may end in "…". */
export function layoutFaults(layer, abridged) {
  const shown = (selector) =>
    [...layer.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent.slice(0, 60);
  const isPager = (element) => getComputedStyle(element).scrollSnapType !== 'none';

  const roles = ['button', 'link', 'radio', 'checkbox', 'tab'].map((role) => `[role="${role}"]`);
  const smallTargets = shown(['input', 'textarea', ...roles].join())
    // A switch is tapped anywhere on its row.
    .map((control) => (control.role === 'switch' ? control.parentElement.parentElement : control))
    .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < 48)
    .map((target) => `a target of ${target.offsetWidth}×${target.offsetHeight}: ${nameOf(target)}`);

  function isCutOff(words) {
    const overruns = words.scrollWidth > words.clientWidth + 1;
    const isClamped =
      getComputedStyle(words).overflowY !== 'visible' && words.scrollHeight > words.clientHeight * 1.25;
    if (overruns || isClamped)
      return (
        getComputedStyle(words).textOverflow !== 'ellipsis' ||
        !abridged.some((own) => words.textContent.includes(own))
      );

    const own = words.getBoundingClientRect();
    let scrolls = false;
    for (let frame = words.parentElement; frame; frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame);
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      scrolls ||= overflowY === 'auto';
      if (overflowX === 'visible') continue;
      if (own.left < left - 1 || own.right > right + 1) return true;
      if (!scrolls && (own.top < top - 1 || own.bottom > bottom + 1)) return true;
    }
    return false;
  }

  const texts = shown('[dir="auto"]:not(input, textarea)');
  const overflows = () => [
    ...texts.filter(isCutOff).map((words) => `cut off: ${nameOf(words)}`),
    ...[document.documentElement, ...shown('div').filter((box) => getComputedStyle(box).overflowY === 'auto')]
      .filter((box) => box.scrollWidth > box.clientWidth + 1 && !isPager(box))
      .map((box) => `${box.scrollWidth - box.clientWidth} points too wide: ${nameOf(box)}`),
  ];
  const atOwnSize = overflows();

  // A browser has no text size setting. On a phone, titles and one-line texts stop at 1.4, tab labels keep
  // their size, and the timeline (the one list) turns into a column.
  const enlarged = texts
    .filter((words) => !words.closest('[role="tablist"], [role="list"]'))
    .map((words) => {
      const { fontSize, lineHeight, textOverflow } = getComputedStyle(words);
      const scale = textOverflow === 'ellipsis' || words.matches('h1') ? 1.4 : 2;
      return [
        words,
        {
          fontSize: `calc(${fontSize} * ${scale})`,
          lineHeight: parseFloat(lineHeight) / parseFloat(fontSize) || 'normal',
        },
      ];
    })
    .map(([words, size]) => words.animate(size, { fill: 'forwards' }));
  const atDoubleSize = overflows().map((fault) => `at double text size, ${fault}`);
  for (const enlargement of enlarged) enlargement.cancel();

  return [...smallTargets, ...atOwnSize, ...atDoubleSize];
}
