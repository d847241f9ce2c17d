import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccount } from '@oddjobs/core/api/personal-data';
import { wordLegalPage } from '@oddjobs/core/texts/word-legal-page';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { PasswordField } from '../accounts/fields';
import { useJobLists } from '../home/data';
import { LegalSection } from '../legal/legal-section';
import { useDeleteAccount } from './data';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const hasLiveJobs = useJobLists('live').hasAny;
  const form = useForm({ resolver: zodResolver(deleteAccount.body), defaultValues: { password: '' } });
  const erase = useDeleteAccount({
    onDone: () => showToast.success(t('profile.deletion.done')),
    onError: showOnForm(form),
  });
  // The page's first section only tells the way to this screen.
  const [, ...consequences] = wordLegalPage(t, 'deleteAccount').sections;
  const footer = (
    <Button
      variant="danger"
      label={t('profile.deletion.confirm')}
      {...erase.state}
      disabled={erase.state.disabled || hasLiveJobs}
      onPress={form.handleSubmit((body) => erase.run(body))}
    />
  );

  return (
    <Screen gap="lg" header={<Header title={t('profile.deletion.title')} />} footer={footer}>
      {hasLiveJobs ? (
        <Notice
          tone="warn"
          message={t('errors.hasLiveJobs')}
          action={{
            label: t('profile.deletion.seeJobs'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      ) : (
        <Notice tone="danger" announce={false} message={t('profile.deletion.warning')} />
      )}
      {consequences.map((section) => (
        <LegalSection key={section.heading} {...section} />
      ))}
      {!hasLiveJobs && (
        <PasswordField control={form.control} name="password" hint={t('profile.deletion.passwordHint')} />
      )}
    </Screen>
  );
}
