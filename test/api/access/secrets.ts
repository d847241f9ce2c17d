import { round } from 'es-toolkit';
import { payer } from '../money/money-scenes';

const noOne = [];

function secretsOfUser([who, user], { pair }) {
  const own = [who];
  const secrets = [
    ['email', user.email, own],
    ['birthday', user.birthday, own],
    ['sign-in id', user.authUid, own],
    ['phone', user.phone.slice(-10), pair.includes(who) ? pair : own],
    ['session token', user.token, noOne],
    ['push token', user.pushToken, noOne],
  ];
  if (user.home) {
    secrets.push(
      ['exact home', user.home.lng, noOne],
      ['home area', round(Math.round(user.home.lng / 0.005) * 0.005, 3), own],
      ['UPI id', `${user.phone.slice(-10)}@example`, noOne],
      ['message', `A message from ${user.name}`, [who, 'customer']],
      ['offer', `A note from ${user.name}`, [who, 'customer']],
    );
  }
  return secrets.map(([name, ...rest]) => [`${who}'s ${name}`, ...rest]);
}

/** Each secret's name, its text, and who may be shown it while the job stands as it does. */
function secretsOf({ users, spot, reference }, { status, bookedHelperId }) {
  const introduced = bookedHelperId ? ['customer', 'booked'] : ['customer'];
  const pair = ['Booked', 'Arrived', 'InProgress'].includes(status) ? introduced : ['customer'];
  return [
    ['address', 'Lotus Apartments', pair],
    ['latitude', spot.lat, pair],
    ['longitude', spot.lng, pair],
    ['door code', '"doorCode":"', pair],
    ["customer's surname", 'Deshpande', introduced],
    ["customer's photo", users.customer.photoUrl, introduced],
    ['transfer reference', reference, ['customer']],
    ['account number', payer.accountNumber, noOne],
    ['password', users.customer.password, noOne],
    ['password hash', '$argon2', noOne],
    ['match score', 'core":', noOne],
    ...Object.entries(users).flatMap((entry) => secretsOfUser(entry, { pair })),
  ];
}

/** The secrets in a text, each with whether its reader may know it. */
export function findSecrets(text, reader, scene, job) {
  // The seconds of a time can look like a coordinate.
  const timeless = text.replace(/T[\d:.]+Z/g, '');
  return secretsOf(scene, job)
    .filter(([, secret]) => timeless.includes(secret))
    .map(([name, , knowers]) => ({ reader, name, isLeak: !knowers.includes(reader) }));
}
