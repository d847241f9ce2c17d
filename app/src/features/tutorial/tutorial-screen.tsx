import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { AgreePriceArt, EarnArt, MoneyHeldArt, PostJobArt } from '../../ui/art/scenes';
import { Button } from '../../ui/button';
import { PlainHeader } from '../../ui/header';
import { Stack } from '../../ui/layout';
import { Pager } from '../../ui/pager';
import { FixedScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PageMarks } from './page-marks';

const cards = [
  { topic: 'post', Art: PostJobArt },
  { topic: 'agree', Art: AgreePriceArt },
  { topic: 'pay', Art: MoneyHeldArt },
  { topic: 'earn', Art: EarnArt },
] as const;

/** The picture's width, as a share of the window's height, that leaves room for the words on a short phone. */
const ART_SHARE = 0.42;

function Card({ topic, Art }: (typeof cards)[number]) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.card}>
      <View style={{ width: '100%', maxWidth: height * ART_SHARE }}>
        <Art />
      </View>
      <Stack gap="sm" style={styles.words}>
        <Text variant="title" heading={2} align="center">
          {t(`tutorial.cards.${topic}.title`)}
        </Text>
        <Text tone="inkSoft" align="center">
          {t(`tutorial.cards.${topic}.body`)}
        </Text>
      </Stack>
    </ScrollView>
  );
}

export function TutorialScreen({ navigation }: ScreenProps<'Tutorial'>) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });
  const onward =
    index === cards.length - 1
      ? { label: t('tutorial.finish'), onPress: goHome }
      : { label: t('common.next'), onPress: () => setIndex(index + 1) };
  const skip = <Button variant="quiet" label={t('common.skip')} onPress={goHome} />;

  return (
    <FixedScreen
      header={<PlainHeader title={t('tutorial.title')} actions={skip} />}
      footer={<Button {...onward} />}
    >
      <Pager index={index} onChange={setIndex}>
        {cards.map((card) => (
          <Card key={card.topic} {...card} />
        ))}
      </Pager>
      <PageMarks index={index} total={cards.length} />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.lg },
  words: { width: '100%', maxWidth: 320 },
});
