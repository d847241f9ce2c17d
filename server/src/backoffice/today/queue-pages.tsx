import type { Page } from '../page';
import { Layout } from '../ui/layout';
import { Pager, Table } from '../ui/table';
import { formatMoment } from '../ui/words';
import type { Item } from './queue';
import { queues } from './queues';

export const QueueTable = ({ items, timeHeading = 'Since' }: { items: Item[]; timeHeading?: string }) => (
  <div class="queue">
    <Table
      rows={items}
      empty="Nothing is waiting."
      columns={{
        About: ({ href, name }) => <a href={href}>{name}</a>,
        Details: ({ detail }) => <span class="clamped">{detail}</span>,
        [timeHeading]: ({ time }) => formatMoment(time),
      }}
      figures={[timeHeading]}
    />
  </div>
);

export const queuePages = queues.map(({ path, title, advice, timeHeading, list }): Page => ({
  path,
  async show(context, { paging }) {
    const { items, nextCursor } = await list(context, paging);
    return (
      <Layout title={title} lead={advice}>
        <QueueTable items={items} timeHeading={timeHeading} />
        <Pager nextCursor={nextCursor} />
      </Layout>
    );
  },
}));
