export const safety = {
  report: {
    person: 'Report {{name}}',
    request: 'Report this request',
    titles: {
      person: 'Report a person',
      request: 'Report a request',
      message: 'Report a message',
      review: 'Report a review',
    },
    private: "Our team reads every report. We won't tell them who sent it.",
    emergency: 'In danger right now?',
    reason: 'What is wrong?',
    reasons: {
      unsafe: 'I feel unsafe',
      abusive: 'Abuse or harassment',
      scam: 'A scam, or asking to pay outside the app',
      inappropriate: 'Something indecent or illegal',
      other: 'Something else',
    },
    details: 'Details',
    detailsHint: 'What happened, and when',
    send: 'Send report',
    sent: 'Thank you for telling us',
    whatNext: "We'll look into it, and tell you in Notifications when we have.",
  },
  block: {
    action: 'Block {{name}}',
    offer: 'You can also stop {{name}} from reaching you.',
    title: 'Block {{name}}?',
    message:
      "Your chats will close, and you will never be matched with each other. We won't tell them that you blocked them.",
    bookedJob:
      'A job booked between you is cancelled and refunded. If the helper has already arrived, it goes on and the money stays held.',
    confirm: 'Block',
    done: '{{name}} is blocked',
  },
  blocked: {
    title: 'Blocked people',
    since: 'Blocked on {{date}}',
    emptyTitle: "You haven't blocked anyone",
    emptyMessage: 'You can block someone from the menu of a chat, a profile or a job.',
  },
  unblock: {
    action: 'Unblock',
    title: 'Unblock {{name}}?',
    message: 'You can be matched with each other again. Chats that were closed stay closed.',
    done: '{{name}} is unblocked',
  },
} as const;
