import { firstName } from '@oddjobs/core/names';
import { row as rowSaying } from '../support/locators';
import { awaitCamera } from '../support/posting';

export async function posting(
  { page, inspect, alerts, button, dialog, field, radio, text, tap, peek, peekAtSheet },
  words,
) {
  await tap('home.requestHelp');
  await tap('common.submit');
  await inspect('NewRequest: with problems', alerts);

  for (const name of ['title', 'description', 'address', 'budget'])
    await field(`requests.${name}`).fill(words[name]);
  await radio('categories.yard').click();
  await tap('photos.add');
  await awaitCamera(page);
  await inspect('NewRequest: camera', dialog);
  await tap('photos.take');
  await peekAtSheet('NewRequest: photo', button('photos.numbered', { position: 1 }));
  await tap('places.useMyLocation');
  await radio('requests.when.custom').click();
  await inspect('NewRequest', text('places.tapToMove'));
  await tap('common.submit');

  const helper = rowSaying(page, words.helper);
  await inspect('Matching', helper);
  await peek('HelperProfile', helper, rowSaying(page, firstName(words.customer)));
  await tap('matching.viewRequest');
  await peekAtSheet('Job: cancel the request', button('jobs.cancel.request'));
}

export async function offering({ page, inspect, button, field, tap, back, peekAtSheet }, words) {
  await inspect('Home: with a match', rowSaying(page, words.title));
  await rowSaying(page, words.title).click();
  await inspect('Job: invited', button('jobs.actions.offer'));
  await peekAtSheet('Job: pass', button('jobs.pass.action'));

  await tap('jobs.chat');
  await field('chat.message').fill(words.message);
  await tap('common.send');
  await tap('offers.make.title');
  await field('offers.make.note').fill(words.description);
  await tap('offers.make.addTime');
  await inspect('MakeOffer', button('offers.make.removeTime'));
  await peekAtSheet('MakeOffer: leave without saving', button('common.back'));
  await tap('offers.make.send');
  await inspect("Chat: the helper's", button('offers.withdraw.action'));
  await peekAtSheet('Chat: withdraw', button('offers.withdraw.action'));
  await back();
}

export async function booking(
  { page, inspect, button, field, heading, link, radio, tap, peek, peekAtSheet },
  words,
) {
  await inspect('Job: with an offer', button('jobs.actions.book'));
  await tap('jobs.chatUnread', { count: 1 });
  await inspect("Chat: the customer's", rowSaying(page, words.message));
  await peekAtSheet('Chat: a message', rowSaying(page, words.message));
  await peekAtSheet('Chat: suggest a price', button('offers.counter.title'));
  await peekAtSheet('Chat: decline', button('offers.decline.action'));

  await tap('offers.view');
  await inspect('OfferReview', button('offers.review.accept'));
  await tap('offers.review.accept');
  await inspect('OfferReview: pay online', button('money.sheet.transferInstead'));
  await tap('money.sheet.transferInstead');
  await inspect('OfferReview: pay by UPI', button('money.transfer.openApp'));
  await radio('money.transfer.methods.bank').click();
  await inspect('OfferReview: pay from a bank', page.getByText('DEMO0000000'));
  await tap('money.sheet.onlineInstead');
  await tap('money.online.pay', { total: '₹13,750' });

  await inspect('Job: booked', link('jobs.money.receipt'));
  await peek('Receipt', link('jobs.money.receipt'), heading('money.receipt.payments'));
  await peek('CorrectPin', button('jobs.pin.title'), field('requests.address'));
  await peekAtSheet('Job: another time', button('jobs.time.proposeAnother'));
  await peekAtSheet('Job: cancel', button('jobs.cancel.job'));
}

export async function working(
  { inspect, button, field, heading, radio, row, tap, peek, peekAtSheet },
  words,
) {
  await inspect('Job: on the way', button('jobs.actions.arrive'));
  await tap('jobs.actions.arrive');
  await tap('jobs.actions.start');
  await inspect('Job: at work', button('jobs.actions.reportWorkDone'));
  await peek('Dispute', row('jobs.dispute.title'), field('jobs.dispute.reason'));

  const customer = { name: firstName(words.customer) };
  await tap('common.more');
  await inspect('Job: menu', button('safety.report.person', customer));
  await tap('safety.report.person', customer);
  await radio('safety.report.reasons.other').click();
  await inspect('Report', button('safety.report.send'));
  await tap('safety.report.send');
  await inspect('Report: sent', heading('safety.report.sent'));
  await peekAtSheet('Report: block', button('safety.block.action', customer));
  await tap('common.done');
}

export async function reviewing({ page, inspect, button, field, radio, tap, openTab }, words) {
  await tap('jobs.actions.complete');
  await radio('ui.stars', { count: 2 }).click();
  await radio('reviews.tip.custom').click();
  await field('reviews.tip.amount').fill('1250');
  await inspect('Review', button('reviews.submit'));
  await tap('reviews.submit');
  await inspect('Review: pay the tip', button('money.sheet.transferInstead'));
  await tap('money.online.pay', { total: '₹1,250' });
  await tap('safety.block.confirm');

  await openTab('PastJobs');
  await inspect('PastJobs', rowSaying(page, words.title));
  await openTab('Profile');
  await tap('safety.blocked.title');
  await inspect('BlockedPeople', rowSaying(page, firstName(words.helper)));
  await rowSaying(page, firstName(words.helper)).click();
  await inspect('BlockedPeople: unblock', button('safety.unblock.action'));
}

export async function earning({ page, inspect, link, text, back, peek, openTab }, words) {
  await inspect('Job: completed', text('jobs.money.tip', { amount: '₹1,250' }));
  await peek('Earnings', link('jobs.money.earnings'), rowSaying(page, words.title));
  await back();
  await openTab('Notifications');
  await inspect('Notifications', rowSaying(page, words.title));
}
