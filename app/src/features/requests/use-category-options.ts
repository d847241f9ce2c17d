import { categoryIds, type CategoryId } from '@oddjobs/core/categories';
import { useTranslation } from 'react-i18next';
import { categoryIcons } from '../../ui/stamp';

export function useCategoryOptions(ids: readonly CategoryId[] = categoryIds) {
  const { t } = useTranslation();
  return ids.map((id) => ({ value: id, label: t(`categories.${id}`), icon: categoryIcons[id] }));
}
