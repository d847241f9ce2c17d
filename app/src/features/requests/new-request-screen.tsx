import type { Job } from '@oddjobs/core/api/jobs';
import type { CategoryId } from '@oddjobs/core/categories';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { FooterNote } from '../../ui/footer-note';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { useJob } from '../jobs/data';
import { KeptDraftNotice, PostedEarlierNotice } from './draft-notices';
import { RequestFields } from './request-fields';
import { Searching } from './searching';
import { useRequestForm } from './use-request-form';
import { useStartingDraft, type StartingDraft } from './use-starting-draft';

interface Props {
  header: ReactNode;
  /** The job that is being booked again. */
  past?: Job;
  categoryId?: CategoryId;
}

function RequestForm({ header, past, start }: Props & { start: StartingDraft }) {
  const { t } = useTranslation();
  const { form, submit, state, uploading } = useRequestForm(start, past?.id);
  const { restored, postedAs, startAfresh } = start;
  const helperName = past?.booking?.helper.name;
  const footer = (
    <>
      {uploading && <FooterNote>{t('requests.waitingForPhotos')}</FooterNote>}
      <Button
        label={t('common.submit')}
        loading={state.loading}
        disabled={state.disabled || uploading}
        onPress={submit}
      />
    </>
  );

  return (
    <>
      <Screen header={header} footer={footer}>
        {postedAs !== undefined && <PostedEarlierNotice requestId={postedAs} />}
        {helperName ? (
          <Notice
            icon={Repeat}
            title={t('requests.bookAgain.title', { name: helperName })}
            message={t('requests.bookAgain.message')}
          />
        ) : null}
        {restored && <KeptDraftNotice onDiscard={() => startAfresh(form.getValues())} />}
        <RequestFields form={form} pastPhotoUrls={past && !restored ? past.photoUrls : []} />
      </Screen>
      {state.loading && <Searching />}
    </>
  );
}

function DraftedRequest(props: Props) {
  const start = useStartingDraft(props.past, props.categoryId);
  if (start) return <RequestForm key={start.draft.key} {...props} start={start} />;
  return (
    <Screen header={props.header}>
      <Skeleton />
    </Screen>
  );
}

export function NewRequestScreen({ route: { params } }: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation();
  const pastJob = useJob(params?.bookAgainFrom ?? null);
  const header = <Header title={t('requests.new')} />;
  if (!params?.bookAgainFrom) return <DraftedRequest header={header} categoryId={params?.categoryId} />;
  return (
    <Loaded query={pastJob} header={header}>
      {(past) => <DraftedRequest key={past.id} header={header} past={past} />}
    </Loaded>
  );
}
