import type { CategoryId } from '@oddjobs/core/categories';

// Everyone here is made up. No category has over three helpers, so a newcomer's own helper is matched too.

export const DEMO_PASSWORD = 'demo neighbourhood';

export const centre = { lat: 12.9352, lng: 77.6245, title: 'The demo neighbourhood: Koramangala, Bengaluru' };

export const customers = ['Asha Rao', 'Vikram Menon', 'Farah Siddiqui', 'Joseph Mathew'];

interface DemoHelper {
  name: string;
  bio: string;
  categories: [CategoryId, ...CategoryId[]];
  /** Home, in km north and east of the centre. */
  offsetKm: [number, number];
  longHair?: true;
  reviews: [stars: number, comment: string][];
}

export const helpers: DemoHelper[] = [
  {
    name: 'Ravi Kumar',
    bio: 'I have looked after gardens on this side of town for twelve years. I bring my own tools and take the waste away.',
    categories: ['yard', 'moving', 'other'],
    offsetKm: [0.6, 0.4],
    reviews: [
      [5, 'Came on time and left the terrace cleaner than the day we moved in.'],
      [5, 'Knew exactly what the hibiscus needed.'],
      [4, 'Good work. Took a little longer than we had planned.'],
      [5, 'बहुत अच्छा काम किया, फिर बुलाएँगे।'],
    ],
  },
  {
    name: 'Lakshmi Devi',
    bio: 'Deep cleaning, and setting up for pujas and birthdays. I speak Kannada, Tamil and Hindi.',
    categories: ['cleaning', 'events', 'yard'],
    offsetKm: [-0.9, 0.8],
    longHair: true,
    reviews: [
      [5, 'The kitchen tiles are white again.'],
      [5, 'Careful with everything, and kind to our dog.'],
      [4, 'Thorough and friendly.'],
    ],
  },
  {
    name: 'Imran Pasha',
    bio: 'Carpenter by training. Flat-pack furniture, hinges, taps and curtain rods.',
    categories: ['assembly', 'repairs', 'moving'],
    offsetKm: [1.5, -1.1],
    reviews: [
      [5, 'Built the wardrobe in two hours and fixed a wobbly chair for nothing.'],
      [4, 'Neat job at a fair price.'],
    ],
  },
  {
    name: 'Meena Thomas',
    bio: 'I study design and am free at weekends. Decorations, rangoli, errands, and help with phones for elders.',
    categories: ['events', 'other', 'cleaning'],
    offsetKm: [-0.4, -1.9],
    longHair: true,
    reviews: [[5, 'The children loved the decorations.']],
  },
  {
    name: 'Suresh Gowda',
    bio: 'New here, with six years in an apartment maintenance team behind me.',
    categories: ['repairs', 'assembly', 'yard'],
    offsetKm: [2.2, 1.6],
    reviews: [],
  },
];

export const jobTitles: Record<CategoryId, string> = {
  events: 'Set up for a birthday party',
  yard: 'Tidy the terrace garden',
  moving: 'Carry a sofa up two floors',
  cleaning: 'Deep clean the kitchen',
  assembly: 'Put a wardrobe together',
  repairs: 'Fix a dripping tap',
  other: 'Collect a parcel',
};

export const emailOf = (name: string) => `${name.toLowerCase().replace(/ .*/, '')}@demo.example`;

export const signIns = [
  ...customers.slice(0, 1).map((name) => ({ name, role: 'customer' })),
  ...helpers.map(({ name, categories }) => ({ name, role: `helper: ${categories.join(', ')}` })),
].map((person) => ({ ...person, email: emailOf(person.name), password: DEMO_PASSWORD }));

export const demoOperator = { name: 'Demo operator', email: emailOf('Operator'), password: DEMO_PASSWORD };
