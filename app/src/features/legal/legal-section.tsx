import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function LegalSection({ heading, paragraphs }: { heading: string; paragraphs: readonly string[] }) {
  return (
    <Section title={heading}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </Section>
  );
}
