import { findUser } from '../../features/accounts/users';
import type { Database } from '../../platform/database/database';
import { UserLink } from '../ui/parts';

/** A name with the number to ring. */
export async function showContact(db: Database, userId: string) {
  const { name, phone, suspendedAt } = await findUser(db, userId);
  return (
    <>
      <UserLink id={userId} name={name} /> {suspendedAt && '(suspended)'}
      <small>{phone && <a href={`tel:${phone}`}>{phone}</a>}</small>
    </>
  );
}
