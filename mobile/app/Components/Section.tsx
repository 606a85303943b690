import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Inline, Stack } from './Stack';

interface Props {
  title: string;
  /** Chips or a button, beside the title. */
  right?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, right, children }: Props) {
  return (
    <Stack>
      <Inline wrap spread>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        {right}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
