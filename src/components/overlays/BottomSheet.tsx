import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { ThemedText } from '../ThemedText';

interface BottomSheetProps {
  title: string;
  progress: Animated.Value;
  onClose(): void;
  children: ReactNode;
}

export function BottomSheet({
  title,
  progress,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [160, 0] });
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.sheet,
        { paddingBottom: bottom + spacing.sm, opacity: progress, transform: [{ translateY }] },
      ]}
    >
      <View style={styles.handle} />
      <Row style={styles.header}>
        <ThemedText role="heading" variant="title" style={styles.title}>
          {title}
        </ThemedText>
        <IconButton label={t('common.close')} icon="close" onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    sheet: {
      marginTop: 'auto',
      maxHeight: '85%',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: palette.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: palette.skeleton,
    },
    header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
    title: { flex: 1 },
    content: { paddingHorizontal: spacing.lg },
  });
