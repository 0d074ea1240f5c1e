import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface PillTabsProps<Value> {
  tabs: Array<{ value: Value; label: string; count?: string }>;
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function PillTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: PillTabsProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const scrollRef = useRef<ScrollView>(null);

  function revealSelectedTab(): void {
    if (tabs.at(-1)?.value === selectedValue) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={revealSelectedTab}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            label={count === undefined ? label : `${label}, ${count}`}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <ThemedText variant="label" color={isSelected ? 'onFill' : 'textSecondary'}>
                {label}
              </ThemedText>
              {count !== undefined && (
                <View style={styles.count}>
                  <ThemedText variant="smallLabel" color="onPrimaryContainer" isCentered>
                    {count}
                  </ThemedText>
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // It reaches the screen's edges, where a tab that does not fit shows that there is more.
    scroller: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
    tabs: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md },
    target: { flexGrow: 1, paddingVertical: spacing.xs },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: 40,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: palette.surface,
    },
    selectedPill: { backgroundColor: palette.primary },
    count: {
      minWidth: 20,
      paddingHorizontal: 5,
      paddingVertical: 2,
      borderRadius: radius.pill,
      backgroundColor: palette.primaryContainer,
    },
  });
