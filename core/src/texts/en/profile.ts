export const profile = {
  sections: { helping: 'Helping', account: 'Account', language: 'Language', about: 'Help and legal' },
  role: {
    label: 'Switch role',
    customer: 'Customer',
    helper: 'Helper',
    hints: {
      customer: 'Home shows your own requests first.',
      helper: "Home shows neighbours' requests first.",
    },
  },
  helperSettingsHint: 'Categories, work area, payouts and pausing',
  publicProfile: 'My public profile',
  replayTutorial: 'Replay the tutorial',
  download: { title: 'Download my data', busy: 'Gathering your data…' },
  details: {
    title: 'Edit details',
    passwordHint: 'A new email needs your password',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    consequence: 'This signs out your other devices',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your jobs carry on. Alerts stop, and drafts and unsent messages are erased from this phone.',
    offline: 'Signing out needs a connection, so that we can stop alerts to this phone.',
  },
  deletion: {
    title: 'Delete account',
    warning: "This happens at once and can't be undone.",
    seeJobs: 'See my jobs',
    passwordHint: 'So that we know it is you',
    confirm: 'Delete my account',
    done: 'Your account is deleted',
  },
} as const;
