import { useLargeText } from '@Hooks/useLargeText';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Screen } from '../Screen';
import { Inline, Stack } from '../Stack';

export type DetailAction =
  false | Omit<ComponentProps<typeof Button>, 'variant' | 'compact' | 'style'>;

interface Props {
  title: string;
  tint?: string;
  /** Side by side over the main action, or at the end of the page when text is large. */
  actions: DetailAction[];
  mainAction?: ReactNode;
  children: ReactNode;
}

/** The frame of an activity's or an assignment's page. */
export function DetailScreen({ actions, mainAction, children, ...screen }: Props) {
  const isLargeText = useLargeText();
  const buttons = actions.filter((action) => !!action);
  const row = buttons.length > 0 && (
    <Inline wrap>
      {buttons.map((action) => (
        <Button key={action.label} {...action} compact variant="outlined" style={styles.action} />
      ))}
    </Inline>
  );
  const pinnedRow = !isLargeText && row;

  return (
    <Screen
      {...screen}
      footer={
        (pinnedRow || mainAction) && (
          <>
            {pinnedRow}
            {mainAction}
          </>
        )
      }
    >
      {children}
      {isLargeText && row}
    </Screen>
  );
}

interface HeadProps {
  icon: IconName;
  tint: string;
  title: string;
  children: ReactNode;
}

export function DetailHead({ icon, tint, title, children }: HeadProps) {
  return (
    <Stack style={styles.head}>
      <IconTile large icon={icon} tint={tint} />
      <AppText variant="title" role="heading" centered selectable style={styles.title}>
        {title}
      </AppText>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
  head: { alignItems: 'center' },
  title: { alignSelf: 'stretch' },
});
