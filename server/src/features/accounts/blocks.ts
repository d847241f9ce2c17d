import { sql, type Expression } from 'kysely';

type UserId = string | Expression<unknown>;

/** A block works both ways, whoever made it. */
export const notBlocked = (one: UserId, other: UserId) => sql<boolean>`(
  not exists (select from blocks where blocker_id = ${one} and blocked_id = ${other})
  and not exists (select from blocks where blocker_id = ${other} and blocked_id = ${one})
)`;
