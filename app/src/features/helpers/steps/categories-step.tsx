import { zodResolver } from '@hookform/resolvers/zod';
import { saveHelperCategories } from '@oddjobs/core/api/helpers';
import { categoryIds } from '@oddjobs/core/categories';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../ui/field';
import { Divided } from '../../../ui/layout';
import { CategoryStamp } from '../../../ui/stamp';
import { Checkbox } from '../../../ui/toggles';
import { useSaveCategories } from '../data';
import { savingOptions, type StepProps } from './step';
import { StepScreen } from './step-screen';

export function CategoriesStep({ settings, frame }: StepProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(saveHelperCategories.body),
    defaultValues: { categories: settings.categories },
  });
  const save = useSaveCategories(savingOptions(form, frame));

  return (
    <StepScreen
      step="categories"
      frame={frame}
      edited={form.formState.isDirty}
      {...save.state}
      onSubmit={form.handleSubmit((values) => save.run(values))}
    >
      <FormField control={form.control} name="categories" errorAbove>
        {({ value, onChange }) => (
          <Divided>
            {categoryIds.map((id) => (
              <Checkbox
                key={id}
                label={t(`categories.${id}`)}
                hint={t(`helpers.categories.examples.${id}`)}
                trailing={<CategoryStamp category={id} size={40} />}
                value={value.includes(id)}
                onChange={(chosen) =>
                  onChange(chosen ? [...value, id] : value.filter((other) => other !== id))
                }
              />
            ))}
          </Divided>
        )}
      </FormField>
    </StepScreen>
  );
}
