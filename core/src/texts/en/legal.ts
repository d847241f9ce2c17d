/** Model-written. A lawyer must review these before the service opens. */
export const legal = {
  operator: { heading: 'Who we are', name: 'Run by', email: 'Email', phone: 'Phone', address: 'Address' },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'What Odd Jobs is',
        paragraphs: [
          'Odd Jobs introduces people who need a small job done to neighbours who can do it, and holds the money until it is done. The job itself is an agreement between the customer and the helper. Helpers work for themselves and are not our employees.',
          'By creating an account you accept these terms.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You must be 18 or older. Give your own name and phone number, and keep your password to yourself.',
        ],
      },
      {
        heading: 'Prices and payment',
        paragraphs: [
          "The customer pays the helper's offer and a service fee of 10%. The helper gets the whole offer and the whole of any tip, and is responsible for the tax on it.",
          'We hold the money from booking. It goes to the helper when the customer taps Complete, or 72 hours after work started if nobody has opened a dispute.',
        ],
      },
      {
        heading: 'Cancelling and problems',
        paragraphs: [
          'Either of you can cancel until the helper arrives, and the customer gets everything back, the fee included. A refund goes back the way it was paid.',
          'From arrival until completion, either of you can open a dispute. The money stays held while we read the job and its chat. We then pay the helper, refund the customer or split it.',
        ],
      },
      {
        heading: 'Staying safe',
        paragraphs: [
          "A badge means that we have seen the helper's ID. We make no other background check, and do not supervise or insure the work. Ask for the door code before you let anyone in. In an emergency, call 112.",
        ],
      },
      {
        heading: 'What is not allowed',
        paragraphs: [
          "Do not post or take work that is illegal or dangerous, or that needs a licence you do not hold. Abuse, threats, discrimination, sexual content, scams, false reviews and misuse of anyone's address or phone number are not tolerated.",
          'You can report a person, request, message or review, and block anyone you have dealt with. We may remove content and suspend accounts that break these terms. Money that you are owed stays yours.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Your photos and words stay yours. You allow us to store and show them as the privacy notice describes.',
        ],
      },
      {
        heading: 'The law',
        paragraphs: ['Indian law applies. Nothing here takes away your rights as a consumer.'],
      },
    ],
  },
  privacy: {
    title: 'Privacy notice',
    sections: [
      {
        heading: 'In short',
        paragraphs: [
          'We collect what it takes to match, book and pay for a job. We do not sell it, show advertisements or track you across other apps.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'We keep your name, email, phone number and language, and your birthday and photo if you give them, until you delete your account. Your password is stored in a form that cannot be read back. A sign-in lasts up to 180 days.',
          "No other user sees your email or birthday. Before booking, a helper sees only a customer's first name. The two people on a booked job see each other's phone number until the job ends.",
        ],
      },
      {
        heading: 'Location',
        paragraphs: [
          "The app reads your position only when you ask it to fill in a location, or when a helper taps “I've arrived”. The position sent on arrival is checked and not stored.",
          "Before booking, helpers see a job's locality and a point rounded to about 500 metres. Only the booked helper sees the address and the exact point, until the job ends. We keep them until you delete your account.",
          "A helper's home is rounded to about 500 metres before it is stored. Customers see how far away it is, but not where.",
        ],
      },
      {
        heading: 'Requests, photos and chat',
        paragraphs: [
          'A request and its photos are seen by the helpers matched to it. If it has no offer after 30 minutes, other helpers nearby see its title, category, budget, time and locality. A chat is seen by the two people in it.',
          'We remove the position and other hidden details from every photo. A photo that you upload and never use is erased after 7 days. The rest stay until you delete your account.',
        ],
      },
      {
        heading: 'Helper profiles and reviews',
        paragraphs: [
          "Signed-in users can see a helper's name, photo, bio, categories, rating, job count and reviews. A review shows its writer's first name. When we check an ID we record that we did, and store no document.",
        ],
      },
      {
        heading: 'Money',
        paragraphs: [
          'We keep a permanent record of payments, refunds and payouts, with their bank references. UPI and bank details are stored encrypted, and no other user sees them. We never receive your card number or UPI PIN.',
        ],
      },
      {
        heading: 'Crashes and logs',
        paragraphs: [
          'A crash report holds the kind of error, its place in the code, the app version and whether the phone is Android or iOS. It is linked to no user, and is erased after 90 days.',
          'To limit repeated tries, we keep a scrambled form of your network address for about an hour. Our logs hold no names, addresses or messages.',
        ],
      },
      {
        heading: 'Who else sees it',
        paragraphs: [
          'Our staff can see accounts, jobs, photos, chats, reports and payment details, in order to settle problems and move money. What they decide, and why, is kept on record. We give information to the authorities when the law requires it.',
          "Our mail provider gets your email when we send a reset code or a notice about your account. If you pay online, Razorpay handles the payment. If push notifications are on, Expo and Google or Apple carry them: they hold a first name, a job's title, an amount or a note from us, and never what you wrote in chat.",
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'In Profile you can correct your details, download your data and delete your account. For anything else, or to complain, contact us.',
        ],
      },
    ],
  },
  contact: {
    title: 'Contact us',
    sections: [
      { heading: 'In an emergency', paragraphs: ['Call 112 first. Tell us once you are safe.'] },
      {
        heading: 'About a job or a person',
        paragraphs: [
          'Report it in the app, from the job, the profile or the message. That reaches us with all the details. To keep the money for a job held while we look, open a dispute on its page.',
        ],
      },
      {
        heading: 'Anything else',
        paragraphs: [
          'Write from the email of your account, so that we can find it. We will never ask for your password, reset code or UPI PIN.',
        ],
      },
    ],
  },
  deleteAccount: {
    title: 'Deleting your account',
    sections: [
      {
        heading: 'How to delete it',
        paragraphs: [
          'In the Odd Jobs app, open Profile, choose Delete account and enter your password. It happens at once and cannot be undone. If you have a booked job, finish or cancel it first.',
          'If you no longer have the app, write to us from the email of your account.',
        ],
      },
      {
        heading: 'What is erased',
        paragraphs: [
          'Your name, email, phone number, birthday, bio, addresses, photos, messages, notifications and sign-ins. Open requests and offers are cancelled.',
        ],
      },
      {
        heading: 'What stays',
        paragraphs: [
          "Reviews, payment records, reports, and each job's title and rough area stay, under no name.",
          'Money that you are owed is still paid, and your payout details are erased after that. Anything of yours that was reported stays until the report is closed. Copies in our backups go when those backups are replaced.',
        ],
      },
    ],
  },
} as const;
