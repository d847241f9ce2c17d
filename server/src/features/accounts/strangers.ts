import { firstName } from '@oddjobs/core/names';
import { sql, type Expression } from 'kysely';

/** Until a helper is booked, they know the customer by first name alone. */
export const asStranger = <Person extends { name: string }>(person: Person) => ({
  ...person,
  name: firstName(person.name),
  photoUrl: null,
});

/** The viewer has met the query's `users` row only as a customer who has not booked them. */
export const isStrangerTo = (viewerId: string | Expression<string>) =>
  sql<boolean | null>`(
    select bool_and(helper_id = ${viewerId} and state <> 'Accepted') from matches
    where (helper_id, customer_id) in ((${viewerId}, users.id), (users.id, ${viewerId}))
  )`.as('isStranger');
