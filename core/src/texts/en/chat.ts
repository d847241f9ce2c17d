export const chat = {
  title: 'Chat',
  budget: 'Budget {{amount}}',
  viewProfile: 'View profile',
  viewJob: 'View job',
  opening: {
    title: 'Talk the job through here',
    customer:
      'Ask about tools, timing and price. Pay only in the app, where your money is held until the job is done.',
    helper:
      'Ask what you need to know, then make an offer. Once it is booked in the app, your pay is held for you.',
  },
  earlier: 'Earlier messages',
  toLatest: 'Go to the latest message',
  message: 'Message',
  you: 'You',
  yourPhoto: 'Your photo',
  photoFrom: 'Photo from {{name}}',
  photoToSend: 'Photo to send',
  removePhoto: 'Remove the photo',
  removed: 'This message was removed',
  delivery: { sending: 'Sending', failed: 'Not sent', sent: 'Sent', read: 'Read' },
  goesWhenOnline: "We'll send it when you are back online",
  copy: 'Copy text',
  report: 'Report message',
  closed: {
    anotherBooked: 'Another helper was booked for this job.',
    Completed: 'The job is complete.',
    Cancelled: 'The job was cancelled.',
    Expired: 'The request expired before anyone was booked.',
    parted: 'The two of you are no longer matched for this request.',
    stillLive: 'The job goes on. If something is wrong, tell us from its page.',
  },
} as const;
