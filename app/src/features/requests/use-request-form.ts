import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showOnForm } from '../../api/show-on-form';
import { useDevice } from '../../device/device';
import { useAppNavigation } from '../../navigation/routes';
import { showToast } from '../../ui/toast';
import { usePostRequest } from './data';
import { contentOf, draftForm, withoutUploads } from './draft';
import type { StartingDraft } from './use-starting-draft';

/** A form that stores its draft on every change, until it is posted. */
export function useRequestForm(
  { draft, store, keepEdits }: StartingDraft,
  bookAgainFrom: string | undefined,
) {
  const { t } = useTranslation();
  const { now } = useDevice();
  const navigation = useAppNavigation();
  const form = useForm({ resolver: zodResolver(draftForm(now)), defaultValues: draft });
  const photos = useWatch({ control: form.control, name: 'photos' });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => store.save(values) }),
    [form, store],
  );

  const post = usePostRequest(form, {
    onDone({ requestId, withoutEdits }) {
      if (withoutEdits) return keepEdits(form.getValues(), requestId);
      store.keepAddress(form.getValues());
      void store.discard(form.getValues());
    },
    goOn({ requestId, withoutEdits }) {
      if (!withoutEdits) navigation.replace('Matching', { requestId });
    },
    onError(error) {
      if (!error.fields?.photoUrls) {
        return showOnForm(form, { lat: 'location', preferredStart: 'window', preferredEnd: 'window' })(error);
      }
      form.reset(withoutUploads(form.getValues()));
      showToast.error(t('requests.sendingPhotosAgain'));
      return true;
    },
  });

  const submit = form.handleSubmit((ready) => {
    Keyboard.dismiss();
    return post.run({ ...ready, bookAgainFrom }, contentOf(form.getValues()));
  });

  return { form, submit, state: post.state, uploading: photos.some(({ url }) => !url) };
}
