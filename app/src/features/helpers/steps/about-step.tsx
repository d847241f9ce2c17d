import { zodResolver } from '@hookform/resolvers/zod';
import { saveHelperAbout } from '@oddjobs/core/api/helpers';
import { problem } from '@oddjobs/core/fields/problems';
import { lengths, limits } from '@oddjobs/core/limits';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormField } from '../../../ui/field';
import { TextField } from '../../../ui/text-field';
import { Checkbox } from '../../../ui/toggles';
import { AvatarPicker } from '../../photos/avatar-picker';
import { useSaveAbout } from '../data';
import { savingOptions, type StepProps } from './step';
import { StepScreen } from './step-screen';

const about = saveHelperAbout.body.extend({
  adultConfirmed: z.boolean().refine(Boolean, problem('adultUnconfirmed')),
});

export function AboutStep({ me, settings, frame }: StepProps) {
  const { t } = useTranslation();
  const [uploading, setUploading] = useState(false);
  const knownAdult = me.birthday !== null || settings.adultConfirmed;
  const form = useForm({
    resolver: zodResolver(about),
    defaultValues: { photoUrl: me.photoUrl ?? '', bio: settings.bio, adultConfirmed: knownAdult },
  });
  const save = useSaveAbout(savingOptions(form, frame));

  return (
    <StepScreen
      step="about"
      frame={frame}
      edited={form.formState.isDirty || uploading}
      loading={save.state.loading}
      disabled={save.state.disabled || uploading}
      onSubmit={form.handleSubmit((values) => save.run(values))}
    >
      <FormField control={form.control} name="photoUrl" label={t('helpers.about.photo')}>
        {(input) => <AvatarPicker name={me.name} onPendingChange={setUploading} {...input} />}
      </FormField>
      <TextField
        control={form.control}
        name="bio"
        multiline
        label={t('helpers.about.bio')}
        placeholder={t('helpers.about.bioExample')}
        limit={lengths.bio.max}
      />
      {!knownAdult && (
        <FormField control={form.control} name="adultConfirmed">
          {(input) => <Checkbox label={t('helpers.about.adult', { years: limits.adultYears })} {...input} />}
        </FormField>
      )}
    </StepScreen>
  );
}
