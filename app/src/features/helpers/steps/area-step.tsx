import { zodResolver } from '@hookform/resolvers/zod';
import { saveHelperArea } from '@oddjobs/core/api/helpers';
import { limits } from '@oddjobs/core/limits';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../ui/field';
import { Stepper } from '../../../ui/stepper';
import { LocationPicker } from '../../places/location-picker';
import { pickedPoint } from '../../places/place';
import { useSaveArea } from '../data';
import { savingOptions, type StepProps } from './step';
import { StepScreen } from './step-screen';

const area = saveHelperArea.body.pick({ radiusKm: true }).extend({ home: pickedPoint });

export function AreaStep({ settings: { homeLat, homeLng, radiusKm }, frame }: StepProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(area),
    defaultValues: {
      home: homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng },
      radiusKm,
    },
  });
  const chosenKm = useWatch({ control: form.control, name: 'radiusKm' });
  const save = useSaveArea(savingOptions(form, frame, { lat: 'home' }));

  return (
    <StepScreen
      step="area"
      frame={frame}
      edited={form.formState.isDirty}
      {...save.state}
      onSubmit={form.handleSubmit(({ home, ...radius }) => save.run({ ...home, ...radius }))}
    >
      <FormField control={form.control} name="radiusKm" label={t('helpers.area.radius')}>
        {(input) => (
          <Stepper
            label={t('helpers.area.radius')}
            format={(km) => t('common.km', { km })}
            {...limits.radiusKm}
            {...input}
          />
        )}
      </FormField>
      <FormField control={form.control} name="home" label={t('helpers.area.home')}>
        {(input) => <LocationPicker radiusKm={chosenKm} {...input} />}
      </FormField>
    </StepScreen>
  );
}
