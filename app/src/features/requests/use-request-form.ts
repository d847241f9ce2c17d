import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { useAppNavigation } from '../../navigation/routes';
import { showToast } from '../../ui/toast';
import { usePostRequest } from './data';
import { draftForm, withoutUploads, type Draft } from './draft';
import type { DraftStore } from './draft-store';

/** A form that stores its draft on every change, until it is posted. */
export function useRequestForm(draft: Draft, store: DraftStore, bookAgainFrom: string | undefined) {
  const { t } = useTranslation();
  const { now } = useDevice();
  const navigation = useAppNavigation();
  const form = useForm({ resolver: zodResolver(draftForm(now)), defaultValues: draft });
  const photos = useWatch({ control: form.control, name: 'photos' });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => store.save(values) }),
    [form, store],
  );

  const post = usePostRequest({
    onDone(requestId) {
      void store.discard(form.getValues());
      if (navigation.isFocused()) navigation.replace('Matching', { requestId });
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
    form.setValue('album.submitted', true);
    return post.run({ ...ready, bookAgainFrom });
  });

  return { form, submit, state: post.state, uploading: photos.some(({ url }) => !url) };
}
