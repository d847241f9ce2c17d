import type { InferResult } from 'kysely';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import type { Page } from '../page';
import { paths } from '../paths';
import { Layout } from '../ui/layout';
import { Tag, UserLink } from '../ui/parts';
import { Pager, Table } from '../ui/table';
import { formatDay } from '../ui/words';

export const selectUsers = (db: Database) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'isHelper', 'createdAt', 'suspendedAt', 'deletedAt']);

type User = InferResult<ReturnType<typeof selectUsers>>[number];

const allUsers = pagedQuery(selectUsers);

export function Standing({ isHelper, suspendedAt, deletedAt }: User) {
  if (deletedAt) return <Tag>Deleted</Tag>;
  if (suspendedAt) return <Tag tone="danger">Suspended</Tag>;
  return isHelper ? <Tag tone="accent">Helper</Tag> : <Tag>Customer</Tag>;
}

export const UserTable = ({ users }: { users: User[] }) => (
  <Table
    rows={users}
    empty="Nobody has signed up yet."
    columns={{
      Name: UserLink,
      Account: Standing,
      Email: ({ email }) => email,
      Phone: ({ phone }) => phone,
      Joined: ({ createdAt }) => formatDay(createdAt),
    }}
    figures={['Phone', 'Joined']}
  />
);

export const usersPage: Page = {
  path: paths.users,
  async show({ db }, { paging }) {
    const { items, nextCursor } = await allUsers(db, {}, paging);
    return (
      <Layout title="Users" lead="Newest first. Search finds one by name, email, phone or id.">
        <UserTable users={items} />
        <Pager nextCursor={nextCursor} />
      </Layout>
    );
  },
};
