export const shell = {
  tabs: { Home: 'Home', PastJobs: 'Past jobs', Notifications: 'Notifications', Profile: 'Profile' },
  unreadNotifications: 'Notifications, {{unread}} unread',
  offline: "You're offline. You can read, but not send",
  pushChannel: 'Jobs and messages',
  crash: {
    title: 'Something went wrong',
    message: 'The app ran into a fault. Your jobs and your money are not affected.',
    restart: 'Start again',
  },
  permissionReasons: {
    camera: 'Odd Jobs uses the camera to take photos of the work and for your profile.',
    photos: 'Odd Jobs uses the photos you choose to show the work and for your profile.',
    location:
      "Odd Jobs uses your location to set a job's address or your work area, and to confirm that you have arrived.",
  },
} as const;
