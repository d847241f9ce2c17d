import { zodResolver } from '@hookform/resolvers/zod';
import { saveHelperPayout } from '@oddjobs/core/api/helpers';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../ui/field';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Segmented } from '../../../ui/segmented';
import { TextField } from '../../../ui/text-field';
import { PasswordField } from '../../accounts/fields';
import { useSavePayout } from '../data';
import { savingOptions, type StepProps } from './step';
import { StepScreen } from './step-screen';

const payout = saveHelperPayout.body.omit({ key: true });

const methods = ['upi', 'bank'] as const;

export function PayoutStep({ me, settings: { payoutMasked }, frame }: StepProps) {
  const { t } = useTranslation();
  const isChange = payoutMasked !== null;
  const form = useForm({
    resolver: zodResolver(payout),
    // The rule passes an absent password and refuses an empty one.
    defaultValues: {
      details: { method: 'upi', holderName: me.name, upiId: '' },
      ...(isChange && { password: '' }),
    },
  });
  const { control, setFocus } = form;
  const method = useWatch({ control, name: 'details.method' });
  const save = useSavePayout(savingOptions(form, frame));
  const submit = form.handleSubmit((values) => save.run(values));
  const onlyFor = (shown: typeof method) => method !== shown && ({ display: 'none' } as const);
  const afterDetails = isChange ? { onNext: () => setFocus('password') } : { onDone: submit };

  return (
    <StepScreen step="payout" frame={frame} edited={form.formState.isDirty} {...save.state} onSubmit={submit}>
      <Stack gap="lg">
        {isChange && <Notice message={t('helpers.payout.current', { account: payoutMasked })} />}
        <FormField control={control} name="details.method">
          {(input) => (
            <Segmented
              label={t('helpers.payout.method')}
              options={methods.map((value) => ({ value, label: t(`helpers.payout.${value}`) }))}
              {...input}
            />
          )}
        </FormField>
        <TextField
          control={control}
          name="details.holderName"
          kind="name"
          label={t('helpers.payout.holderName')}
          onNext={() => setFocus(method === 'upi' ? 'details.upiId' : 'details.accountNumber')}
        />
        {/* Both stay mounted, since a failed submit looks for the first error in the order of mounting. */}
        <Stack style={onlyFor('upi')}>
          <TextField
            control={control}
            name="details.upiId"
            kind="upiId"
            label={t('helpers.payout.upiId')}
            hint={t('helpers.payout.upiIdHint')}
            {...afterDetails}
          />
        </Stack>
        <Stack gap="lg" style={onlyFor('bank')}>
          <TextField
            control={control}
            name="details.accountNumber"
            kind="digits"
            label={t('helpers.payout.accountNumber')}
            onNext={() => setFocus('details.ifsc')}
          />
          <TextField
            control={control}
            name="details.ifsc"
            kind="capitals"
            label={t('helpers.payout.ifsc')}
            hint={t('helpers.payout.ifscHint')}
            {...afterDetails}
          />
        </Stack>
        {isChange && (
          <PasswordField
            control={control}
            name="password"
            hint={t('helpers.payout.passwordHint')}
            onDone={submit}
          />
        )}
      </Stack>
    </StepScreen>
  );
}
