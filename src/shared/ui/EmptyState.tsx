import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SpotIllustration } from '../art/SpotIllustration';
import { space } from '../theme/metrics';
import { useIsTextLarge } from '../theme/useIsTextLarge';
import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

type Props = {
  illustration: ComponentProps<typeof SpotIllustration>['name'];
  title: string;
  message: string;
  action?: ButtonProps;
  /** `section` is smaller, for an empty part of a screen. */
  size?: 'screen' | 'section';
};

export function EmptyState({
  illustration,
  title,
  message,
  action,
  size = 'screen',
}: Props): ReactNode {
  const isScreen = size === 'screen';
  const isTextLarge = useIsTextLarge();
  return (
    <Column
      gap="sm"
      style={[styles.container, isScreen && styles.screen, isTextLarge && styles.largeText]}
    >
      <SpotIllustration name={illustration} size={isScreen && !isTextLarge ? 160 : 104} />
      <Text variant={isScreen ? 'title' : 'label'} align="center" role="heading">
        {title}
      </Text>
      <Text
        variant={isScreen ? 'paragraph' : 'body'}
        tone="neutral"
        align="center"
        style={!isTextLarge && styles.message}
      >
        {message}
      </Text>
      {action && <Button size={isScreen ? 'large' : 'medium'} {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  screen: { flexGrow: 1, paddingHorizontal: space.xl, paddingBottom: 64 },
  largeText: { paddingHorizontal: 0, paddingBottom: space.lg },
  message: { maxWidth: 280 },
  action: { marginTop: space.md, minWidth: 180, paddingHorizontal: space.xl },
});
