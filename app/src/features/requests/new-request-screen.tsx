import type { Job } from '@oddjobs/core/api/jobs';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useJob } from '../jobs/data';
import { KeptDraftNotice } from './kept-draft-notice';
import { RequestFields } from './request-fields';
import { useRequestForm } from './use-request-form';
import { useStartingDraft } from './use-starting-draft';

interface Props {
  header: ReactNode;
  /** The job that is being booked again. */
  past?: Job;
}

type Start = NonNullable<ReturnType<typeof useStartingDraft>>;

function RequestForm({ header, past, draft, restored, store, startAfresh }: Props & Start) {
  const { t } = useTranslation();
  const { form, submit, state, uploading } = useRequestForm(draft, store, past?.id);
  const helperName = past?.booking?.helper.name;
  const footer = (
    <>
      {uploading && (
        <Text variant="small" tone="inkSoft" align="center">
          {t('requests.waitingForPhotos')}
        </Text>
      )}
      <Button
        label={t('common.submit')}
        loading={state.loading}
        disabled={state.disabled || uploading}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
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
  );
}

function DraftedRequest(props: Props) {
  const start = useStartingDraft(props.past);
  if (start) return <RequestForm key={start.draft.key} {...props} {...start} />;
  return (
    <Screen header={props.header}>
      <Skeleton />
    </Screen>
  );
}

export function NewRequestScreen({ navigation, route: { params } }: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation();
  const pastJob = useJob(params?.bookAgainFrom ?? null);
  const header = <Header title={t('requests.new')} onBack={() => navigation.goBack()} />;
  if (!params) return <DraftedRequest header={header} />;
  return (
    <Loaded query={pastJob} header={header}>
      {(past) => <DraftedRequest key={past.id} header={header} past={past} />}
    </Loaded>
  );
}
