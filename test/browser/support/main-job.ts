import { sendMessage } from '@oddjobs/core/api/chat';
import { arrive, completeJob, startJob } from '@oddjobs/core/api/jobs';
import { postRequest } from '@oddjobs/core/api/matching';
import { makeOffer } from '@oddjobs/core/api/offers';
import { confirmOrder, createBookingOrder } from '@oddjobs/core/api/payments';
import { writeReview } from '@oddjobs/core/api/reviews';
import { expect } from '@playwright/test';
import { button, field, fill, heading, radio, row, text } from './locators';
import { draftYardJob, TITLE } from './posting';

export const QUESTION = 'Could you come today? There is a tap on the terrace.';
export const ANSWER = "Yes, I'm free. I'll bring my own tools.";

/**
 * The steps of a ₹500 job with a 15% tip, in order, on two phones that both show Home.
 *
 * Every tap that writes goes through `write(control, endpoint, ifUnanswered)`. The last is what a user
 * taps next if the answer never came. Where it is left out, the app catches up by itself.
 */
export function mainJob({ customer, helper, helperName, files, write = (control) => control.click() }) {
  const writeOrRepeat = (control, endpoint) => write(control, endpoint, control);

  async function tell(speaker, listener, words) {
    await field(speaker, 'Message').fill(words);
    await write(button(speaker, 'Send'), sendMessage);
    await expect(text(listener, words)).toBeVisible();
    await expect(row(speaker, words)).toContainText('Read');
  }

  return {
    draft: () => draftYardJob(customer, { files }),

    async post() {
      await writeOrRepeat(button(customer, 'Submit'), postRequest);
      await expect(row(customer, helperName)).toBeVisible();
    },

    async chat() {
      await row(customer, helperName).click();
      await button(customer, 'Chat').click();
      await row(helper, TITLE).click();
      await button(helper, 'Chat').click();
      await tell(customer, helper, QUESTION);
      await tell(helper, customer, ANSWER);
    },

    async offer() {
      await button(helper, 'Make offer').click();
      await fill(helper, { 'Your price': '500', Note: 'Two bags of soil included.' });
      await writeOrRepeat(button(helper, 'Send offer'), makeOffer);
      await expect(button(helper, 'Withdraw')).toBeVisible();
      await expect(text(customer, /₹550.*₹50 /)).toBeVisible();
    },

    async fund() {
      await button(customer, 'View offer').click();
      await writeOrRepeat(button(customer, 'Accept & fund'), createBookingOrder);
      await write(button(customer, 'Pay ₹550'), confirmOrder);
      await expect(text(customer, /^Held$/)).toBeVisible();
    },

    async arrive() {
      await row(helper, TITLE).click();
      await expect(text(helper, 'Flat 304, Lotus Apartments')).toBeVisible();
      await write(button(helper, "I've arrived"), arrive);
      await expect(heading(customer, /has arrived$/)).toBeVisible();
    },

    async start() {
      await write(button(helper, 'Started'), startJob);
      await expect(button(helper, 'Work done')).toBeVisible();
    },

    async complete() {
      await write(button(customer, 'Complete'), completeJob, button(customer, 'Leave a review'));
      await expect(heading(customer, 'Review & tip')).toBeVisible();
      await expect(text(helper, /^Released$/)).toBeVisible();
    },

    async rate() {
      await radio(customer, '5 stars').click();
      await fill(customer, { Comment: 'The terrace has never looked better.' });
      await radio(customer, /^15%/).click();
    },

    async tip() {
      await write(button(customer, 'Submit review'), writeReview, button(customer, 'Send tip'));
      await write(button(customer, 'Pay ₹75'), confirmOrder);
      await expect(button(customer, 'Request help')).toBeVisible();
      await expect(text(helper, 'Plus a tip of ₹75')).toBeVisible();
      await expect(text(helper, 'The terrace has never looked better.')).toBeVisible();
    },
  };
}
