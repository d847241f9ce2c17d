export const notifications = {
  markAllRead: 'Mark all read',
  unread: 'Unread',
  empty: 'Nothing new',
  emptyHint: 'Matches, offers, messages and news of your jobs will show here.',
  push: {
    invitation: {
      customer: 'Get an alert when a helper offers or arrives.',
      helper: 'Get an alert when a neighbour needs you.',
    },
    turnOn: 'Turn on',
    refused: "Alerts are off, so you'll hear nothing while the app is closed.",
    openSettings: 'Open settings',
  },
} as const;
