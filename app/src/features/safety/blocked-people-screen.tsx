import type { Person } from '@oddjobs/core/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AllDoneArt } from '../../ui/art/vignettes';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useFormat } from '../../ui/format';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { FixedScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { Face } from '../photos/face';
import { useBlockedPeople, useUnblock } from './data';

function BlockedRow({ person }: { person: Person & { createdAt: string } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const name = person.name || t('common.formerNeighbour');
  const unblock = useUnblock(person.id, {
    onDone: () => showToast.success(t('safety.unblock.done', { name })),
  });
  return (
    <>
      <ListRow
        title={name}
        subtitle={t('safety.blocked.since', { date: format.date(person.createdAt) })}
        leading={<Face person={person} />}
        trailing={
          <Text variant="strong" tone="accent">
            {t('safety.unblock.action')}
          </Text>
        }
        chevron={false}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t('safety.unblock.title', { name })}
        message={t('safety.unblock.message')}
        confirm={{ label: t('safety.unblock.action'), ...unblock.state, onPress: unblock.run }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  return (
    <FixedScreen header={<Header title={t('safety.blocked.title')} />}>
      <PagedList
        list={useBlockedPeople()}
        renderItem={(person) => <BlockedRow person={person} />}
        empty={
          <EmptyState
            art={AllDoneArt}
            title={t('safety.blocked.emptyTitle')}
            message={t('safety.blocked.emptyMessage')}
          />
        }
      />
    </FixedScreen>
  );
}
