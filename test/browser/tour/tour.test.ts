import { randomUUID } from 'node:crypto';
import { writeReview } from '@oddjobs/core/api/reviews';
import { firstName } from '@oddjobs/core/names';
import { createTranslator } from '@oddjobs/core/texts/translator';
import { expect } from '@playwright/test';
import { centre } from '../../../dev/server/demo/neighbourhood';
import { jobAt, newCustomer, newHelper } from '../../support/scenes';
import { test } from '../support/fixtures';
import { accountSettings, becomingAHelper, signingUp } from './account-stops';
import { createInspector, registeredRoutes } from './inspector';
import { booking, earning, offering, posting, reviewing, working } from './job-stops';
import { visitor } from './visitor';

const spot = { lat: centre.lat, lng: centre.lng };

/** What people type is long, and in the tour's language, so that any English among the Hindi is the app's. */
const tours = {
  'in English with the light theme': {
    language: 'en',
    colorScheme: 'light',
    words: {
      customer: 'Annapoorneshwari Krishnamurthy',
      helper: 'Venkatanarasimha Rajuvaripeta',
      title: 'Weed and repot the whole terrace garden before the monsoon',
      description: 'Sixty pots need weeding and fresh soil.',
      address: 'Flat 304, Lotus Apartments, behind the water tank',
      message: 'Is there a tap on the terrace?',
      budget: '12,500',
    },
  },
  'in Hindi with the dark theme': {
    language: 'hi',
    colorScheme: 'dark',
    words: {
      customer: 'अन्नपूर्णेश्वरी कृष्णमूर्ति',
      helper: 'लक्ष्मीनारायण प्रसाद चतुर्वेदी',
      title: 'बारिश से पहले छत के पूरे बगीचे की निराई और गमलों की मिट्टी बदलना',
      description: 'साठ गमलों की निराई करके नई मिट्टी डालनी है।',
      address: 'फ़्लैट 304, कमल अपार्टमेंट, पानी की टंकी के पीछे',
      message: 'क्या छत पर नल है?',
      budget: '१२५००',
    },
  },
};

for (const [manner, { language, colorScheme, words }] of Object.entries(tours)) {
  test(`every screen is accessible and fits a small phone, ${manner}`, async ({ server, openApp }) => {
    test.slow();
    const { t } = createTranslator(language);
    const { inspect, visited } = createInspector({
      t,
      language,
      abridged: [words.title, firstName(words.customer), firstName(words.helper)],
    });
    const phone = { language, colorScheme, position: spot, viewport: { width: 320, height: 568 } };
    const open = async (user, options) => visitor(await openApp(user, { ...phone, ...options }), t, inspect);

    const newcomer = await open();
    await signingUp(newcomer, words.customer);
    await accountSettings(newcomer);
    await becomingAHelper(newcomer);
    await newcomer.page.close();

    const past = await jobAt(server, 'Completed', {
      spot,
      customer: await newCustomer(server, { name: words.customer }),
      helper: await newHelper(server, spot, { name: words.helper, bio: words.description }),
      request: { title: words.description },
    });
    const review = { key: randomUUID(), stars: 5, comment: words.description };
    await past.customer.call(writeReview, { params: past.params, body: review });

    const customer = await open(past.customer, { permissions: ['camera'] });
    const helper = await open(past.helper, { role: 'helper' });
    await posting(customer, words);
    await offering(helper, words);
    await booking(customer, words);
    await working(helper, words);
    await reviewing(customer, words);
    await earning(helper, words);

    expect(visited).toEqual(await registeredRoutes());
  });
}
