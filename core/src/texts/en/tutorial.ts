import { limits } from '../../limits';

export const tutorial = {
  title: 'How it works',
  finish: 'Get started',
  cards: {
    post: {
      title: 'Snap it, post it',
      body: 'Take a photo of the job and name your price. In seconds we find neighbours who can help.',
    },
    agree: {
      title: 'Choose your helper',
      body: 'Read their reviews, chat and compare offers. Only the helper you book gets your address.',
    },
    pay: {
      title: 'Your money waits safely',
      body: `You pay the price and a ${limits.feePercent}% fee when you book. We hold it until the job is complete.`,
    },
    earn: {
      title: 'Lend a hand, and earn',
      body: 'Become a helper whenever you like. You keep your full price and every tip.',
    },
  },
} as const;
