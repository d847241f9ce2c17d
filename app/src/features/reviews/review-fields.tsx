import { lengths, limits } from '@oddjobs/core/limits';
import { formatRupees, percentOf } from '@oddjobs/core/money';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../ui/chips';
import type { Option } from '../../ui/choice';
import { FormField } from '../../ui/field';
import { Row } from '../../ui/layout';
import { StarInput } from '../../ui/stars';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import type { ReviewAndTip, ReviewValues } from './review-form';

const verdicts = ['poor', 'fair', 'okay', 'good', 'excellent'] as const;

interface FieldsProps {
  control: Control<ReviewValues, unknown, ReviewAndTip>;
  /** The helper's. */
  name: string;
}

export function ReviewFields({ control, name }: FieldsProps) {
  const { t } = useTranslation();
  const label = t('reviews.stars', { name });
  const verdict = verdicts[useWatch({ control, name: 'review.stars' }) - 1];
  return (
    <>
      <FormField control={control} name="review.stars" label={label}>
        {(input) => (
          <Row wrap style={{ rowGap: 0 }}>
            <StarInput label={label} {...input} />
            {verdict && <Text variant="label">{t(`reviews.verdicts.${verdict}`)}</Text>}
          </Row>
        )}
      </FormField>
      <TextField
        control={control}
        name="review.comment"
        label={t('reviews.comment')}
        hint={t('reviews.commentHint')}
        limit={lengths.comment.max}
        optional
        multiline
      />
    </>
  );
}

export function TipFields({
  control,
  name,
  pricePaise,
  optional,
}: FieldsProps & { pricePaise: number; optional: boolean }) {
  const { t } = useTranslation();
  const label = t('reviews.tip.label');
  const choice = useWatch({ control, name: 'tip.choice' });
  const options: Option<typeof choice>[] = [
    ...limits.tipPresetPercents.map((percent) => ({
      value: percent,
      label: t('reviews.tip.preset', { percent, amount: formatRupees(percentOf(pricePaise, percent)) }),
    })),
    { value: 'custom', label: t('reviews.tip.custom') },
  ];
  if (optional) options.push({ value: 0, label: t('reviews.tip.none') });

  return (
    <>
      <FormField
        control={control}
        name="tip.choice"
        label={label}
        optional={optional}
        hint={t('reviews.tip.hint', { name })}
      >
        {(input) => <ChoiceChips label={label} options={options} {...input} />}
      </FormField>
      {choice === 'custom' && (
        <TextField
          autoFocus
          control={control}
          name="tip.amount"
          kind="rupees"
          label={t('reviews.tip.amount')}
          hint={t('reviews.tip.upTo', { amount: formatRupees(pricePaise) })}
        />
      )}
    </>
  );
}
