import { updateMe } from '@oddjobs/core/api/accounts';
import { setHelperActive } from '@oddjobs/core/api/helpers';
import { deleteAccount } from '@oddjobs/core/api/personal-data';
import { createAvatarUpload } from '@oddjobs/core/api/photos';
import { blockUser } from '@oddjobs/core/api/safety';
import { round } from 'es-toolkit';
import { post } from '../../../dev/server/people/errands';
import { keyed, MINUTE } from '../../support/checks';
import { newOperator } from '../../support/operator';
import { freshSpot, newCustomer, newHelper, photo, yardJob } from '../../support/scenes';
import { userPath } from '../backoffice/support';
import { addPhone } from '../services/support';

const helpers = {
  booked: { name: 'Ravi Kumar', categories: ['yard'] },
  losing: { name: 'Imran Shaikh', categories: ['yard'] },
  matched: { name: 'Joseph Mathew', categories: ['yard', 'events'] },
  blocked: { name: 'Vikram Singh', categories: ['yard', 'events'] },
  stranger: { name: 'Lata Pawar', categories: ['events'] },
};

/** Asks for an upload URL, sends a photo to it, and gives the URL. */
export async function uploaded(person, endpoint, params) {
  const { uploadUrl } = await person.call(endpoint, { params, body: keyed() });
  await person.upload(uploadUrl, photo);
  return uploadUrl;
}

export const suspend = async (server, person) => (await newOperator(server)).act(userPath(person), 'suspend');

export const erase = (person) => person.call(deleteAccount, { body: { password: person.password } });

/** Nobody, and two helpers who still hold the tokens that they had. */
export async function newOutcasts(server) {
  const [suspended, deleted] = [await newHelper(server, freshSpot()), await newHelper(server, freshSpot())];
  await suspend(server, suspended);
  await erase(deleted);
  return { nobody: server.nobody, suspended, deleted };
}

/** A request that the stranger missed while paused, and now finds under "Jobs near you". */
async function postNearbyJob(server, { customer, stranger }, spot) {
  await stranger.call(setHelperActive, { body: { active: false } });
  const { id } = await post(customer, yardJob(spot, { categoryId: 'events' }));
  await stranger.call(setHelperActive, { body: { active: true } });
  server.clock.advance(30 * MINUTE);
  return id;
}

/** A customer and five helpers. No two share a birthday or a home, so that a leak shows whose it is. */
export async function newCast(server) {
  const { lat, lng } = freshSpot();
  const spot = { lat: round(lat, 4), lng: round(lng, 4) };
  const users = { customer: await newCustomer(server, { name: 'Asha Deshpande' }) };
  for (const [index, [who, details]] of Object.entries(helpers).entries()) {
    const home = { ...spot, lng: round(lng + 0.005 + 0.01 * index, 4) };
    users[who] = { home, ...details, ...(await newHelper(server, home, { ...details, radiusKm: 10 })) };
  }
  for (const [index, user] of Object.values(users).entries()) {
    const photoUrl = user.home ? undefined : await uploaded(user, createAvatarUpload);
    Object.assign(user, await user.call(updateMe, { body: { birthday: `198${index}-03-14`, photoUrl } }));
    user.pushToken = await addPhone(user);
  }
  await users.customer.call(blockUser, { params: { userId: users.blocked.id } });
  return { spot, users, nearbyId: await postNearbyJob(server, users, spot) };
}
