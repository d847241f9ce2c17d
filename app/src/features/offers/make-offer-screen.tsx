import { zodResolver } from '@hookform/resolvers/zod';
import type { Thread } from '@oddjobs/core/api/matching';
import { lengths } from '@oddjobs/core/limits';
import { billFor, formatRupees } from '@oddjobs/core/money';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import { useDevice } from '../../device/device';
import type { ScreenProps } from '../../navigation/routes';
import { NoJobsArt } from '../../ui/art/vignettes';
import { Button } from '../../ui/button';
import { DiscardGuard, useGoBackSaved } from '../../ui/discard-guard';
import { FormField } from '../../ui/field';
import { useFormat } from '../../ui/format';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useThread } from '../matching/data';
import { useMakeOffer } from './data';
import { StartTimeInput } from './start-time-input';
import { activeOffer, canOffer, startingTerms, termsForm, typedPrice } from './terms';

function WhoGetsWhat({ typed }: { typed: string }) {
  const { t } = useTranslation();
  const { amountPaise, totalPaise } = billFor(typedPrice.safeParse(typed).data ?? 0);
  return (
    <Notice
      tone="good"
      icon={Wallet}
      title={t('offers.make.youReceive', { amount: formatRupees(amountPaise) })}
      message={t('offers.make.customerPays', { total: formatRupees(totalPaise) })}
    />
  );
}

function OfferForm({ thread, header }: { thread: Thread; header: ReactNode }) {
  const { t } = useTranslation();
  const { now } = useDevice();
  const format = useFormat();
  const { budgetPaise, preferredStart, preferredEnd } = thread.request;
  const preferred = format.timeWindow(preferredStart, preferredEnd);
  const [replaced] = useState(activeOffer(thread));

  const form = useForm({
    resolver: zodResolver(termsForm(now)),
    defaultValues: startingTerms(thread, now()),
  });
  const typed = useWatch({ control: form.control, name: 'amountPaise' });
  const send = useMakeOffer(thread.id, thread.requestId, {
    goOn: useGoBackSaved(),
    onError: showOnForm(form),
  });
  const submit = form.handleSubmit((terms) => send.run(terms));

  return (
    <Screen
      gap="lg"
      header={header}
      footer={<Button label={t('offers.make.send')} {...send.state} onPress={submit} />}
    >
      {replaced && (
        <Notice message={t('offers.make.replaces', { amount: formatRupees(replaced.amountPaise) })} />
      )}
      <TextField
        control={form.control}
        name="amountPaise"
        kind="rupees"
        selectTextOnFocus
        label={t('offers.yourPrice')}
        hint={t('offers.make.budget', { amount: formatRupees(budgetPaise) })}
        onNext={() => form.setFocus('note')}
      />
      <WhoGetsWhat typed={typed} />
      <TextField
        control={form.control}
        name="note"
        optional
        multiline
        lines={2}
        limit={lengths.offerNote.max}
        label={t('offers.make.note')}
        placeholder={t('offers.make.noteExample')}
      />
      <FormField
        control={form.control}
        name="startsAt"
        optional
        label={t('offers.make.time')}
        hint={preferred ? t('offers.make.preferred', { when: preferred }) : undefined}
      >
        {(input) => <StartTimeInput preferredStart={preferredStart} {...input} />}
      </FormField>
      <Text variant="small" tone="inkSoft">
        {t('offers.make.lasts')}
      </Text>
      <DiscardGuard unsaved={form.formState.isDirty} />
    </Screen>
  );
}

export function MakeOfferScreen({ route }: ScreenProps<'MakeOffer'>) {
  const { t } = useTranslation();
  const query = useThread(route.params.matchId);
  const header = <Header title={t('offers.make.title')} subtitle={query.data?.request.title} oneLine />;
  return (
    <Loaded query={query} header={header}>
      {(thread) =>
        canOffer(thread) ? (
          <OfferForm thread={thread} header={header} />
        ) : (
          <Screen header={header}>
            <EmptyState
              art={NoJobsArt}
              title={t('errors.jobUnavailable')}
              message={t('offers.make.closed')}
            />
          </Screen>
        )
      }
    </Loaded>
  );
}
