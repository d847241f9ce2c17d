import { categoryIds } from '@oddjobs/core/categories';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { CategoryStamp } from '../../ui/stamp';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Shows what can be asked for, and starts a request of that kind. */
export function CategoryGrid() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('home.sections.categories')} gap="none">
      <Row wrap gap="none" align="flex-start">
        {categoryIds.map((categoryId) => (
          <Touchable
            key={categoryId}
            onPress={() => navigation.navigate('NewRequest', { categoryId })}
            style={styles.tile}
          >
            <CategoryStamp category={categoryId} size={60} />
            <Text variant="label">{t(`categories.${categoryId}`)}</Text>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: '25%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
