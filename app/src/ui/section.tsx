import type { ReactNode } from 'react';
import type { Action } from './button';
import { Row, Stack } from './layout';
import { Link } from './link';
import { Text } from './text';
import type { Space } from './theme';

interface SectionProps {
  title: string;
  action?: Action;
  gap?: Space;
  children: ReactNode;
}

export function Section({ title, action, gap = 'sm', children }: SectionProps) {
  return (
    <Stack gap={gap}>
      <Row wrap justify="space-between">
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {action && <Link {...action} />}
      </Row>
      {children}
    </Stack>
  );
}
