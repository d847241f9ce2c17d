const positions = ['atJob', 'away', 'browser'] as const;

type PositionChoice = (typeof positions)[number];

/** What the panel tells the app in its frame. The two share one tab's sessionStorage. */
export const tabSettings = {
  position: () => positions.find((choice) => choice === sessionStorage.getItem('dev.position')),
  setPosition: (choice: PositionChoice) => sessionStorage.setItem('dev.position', choice),
  clockOffsetMs: () => Number(sessionStorage.getItem('dev.clockOffsetMs')),
  setNow: (now: Date) => sessionStorage.setItem('dev.clockOffsetMs', String(now.getTime() - Date.now())),
};
