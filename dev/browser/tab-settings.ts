const positions = ['atJob', 'away', 'browser'] as const;

type PositionChoice = (typeof positions)[number];

/** What the panel tells the app in its frame. The two share one tab's sessionStorage. */
export const tabSettings = {
  position: () => positions.find((choice) => choice === sessionStorage.getItem('dev.position')),
  setPosition: (choice: PositionChoice) => sessionStorage.setItem('dev.position', choice),
  /** Off, the tab is like an Android build with no Maps key. */
  hasMap: () => sessionStorage.getItem('dev.map') !== 'off',
  clockOffsetMs: () => Number(sessionStorage.getItem('dev.clockOffsetMs')),
  setNow: (now: Date) => sessionStorage.setItem('dev.clockOffsetMs', String(now.getTime() - Date.now())),
};
