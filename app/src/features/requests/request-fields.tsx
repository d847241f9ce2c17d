import { lengths, limits } from '@oddjobs/core/limits';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../ui/chips';
import { FormField } from '../../ui/field';
import { Divider } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { LocationPicker } from '../places/location-picker';
import type { DraftForm } from './draft';
import { DraftPhotos } from './draft-photos';
import { useCategoryOptions } from './use-category-options';
import { WindowPicker } from './window-picker';

export function RequestFields({ form, pastPhotoUrls }: { form: DraftForm; pastPhotoUrls: string[] }) {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  const { control, setFocus } = form;
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('requests.title')}
        placeholder={t('requests.titleExample')}
        limit={lengths.title.max}
        onNext={() => setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        multiline
        label={t('requests.description')}
        placeholder={t('requests.descriptionExample')}
        limit={lengths.description.max}
      />
      <FormField control={control} name="categoryId" label={t('requests.category')}>
        {(input) => <ChoiceChips label={t('requests.category')} options={categories} {...input} />}
      </FormField>
      <FormField
        control={control}
        name="photos"
        label={t('requests.photos')}
        hint={t('requests.photosHint', limits.requestPhotos)}
      >
        {({ value }) => <DraftPhotos form={form} photos={value} pastUrls={pastPhotoUrls} />}
      </FormField>
      <Divider />
      <FormField control={control} name="location" label={t('requests.location')}>
        {(input) => <LocationPicker {...input} />}
      </FormField>
      <TextField
        control={control}
        name="addressText"
        kind="address"
        label={t('requests.address')}
        hint={t('requests.addressHint')}
        onNext={() => setFocus('budgetPaise')}
      />
      <Divider />
      <TextField
        control={control}
        name="budgetPaise"
        kind="rupees"
        label={t('requests.budget')}
        hint={t('requests.budgetHint', { percent: limits.feePercent })}
      />
      <FormField control={control} name="window" optional label={t('requests.when.label')}>
        {(input) => <WindowPicker {...input} />}
      </FormField>
    </>
  );
}
