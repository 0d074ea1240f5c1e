import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import type { IconName } from '../theme/noteAppearance';
import type { Tone } from '../theme/palette';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';

interface EmptyStateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isBusy'>;
  children?: ReactNode;
}

/** A card that states where things stand and what to do next. */
export function EmptyStateView({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  children,
}: EmptyStateViewProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <ThemedText role="heading" variant="title" isCentered>
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText variant="detail" color="textSecondary" isCentered>
          {message}
        </ThemedText>
      )}
      {children}
      {action && <Button {...action} variant="outline" isCompact style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  button: { alignSelf: 'stretch', marginTop: spacing.sm },
});
