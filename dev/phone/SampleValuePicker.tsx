import { useState, type ReactElement } from 'react';
import { Button, Modal, Pressable, SectionList, StyleSheet, Text } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { EntryBadge } from './EntryBadge';
import type { SampleSection } from './listSampleValues';

interface SampleValuePickerProps {
  sections: SampleSection[];
  onPick(value: string): void;
}

/** A badge that opens the list of test logins and sample links. */
export function SampleValuePicker({ sections, onPick }: SampleValuePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function pickValue(value: string): void {
    onPick(value);
    setIsOpen(false);
  }

  return (
    <>
      <EntryBadge label="Sample data" onPress={() => setIsOpen(true)} />
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.page}>
            <Text style={styles.title}>Tap a value to copy it</Text>
            <SectionList
              sections={sections}
              keyExtractor={item => item.label}
              renderSectionHeader={({ section }) => (
                <Text style={styles.sectionTitle}>{section.title}</Text>
              )}
              renderItem={({ item }) => (
                <Pressable
                  accessibilityRole="button"
                  onPress={() => pickValue(item.value)}
                  style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
                >
                  <Text style={styles.label}>{item.label}</Text>
                  <Text numberOfLines={1} style={styles.value}>
                    {item.value}
                  </Text>
                </Pressable>
              )}
            />
            <Button title="Close" onPress={() => setIsOpen(false)} />
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'black' },
  title: { padding: 16, color: 'white', fontSize: 18, fontWeight: '700' },
  sectionTitle: { padding: 16, backgroundColor: 'black', color: 'gold', fontWeight: '700' },
  row: { minHeight: 48, paddingHorizontal: 16, paddingVertical: 8 },
  pressedRow: { opacity: 0.5 },
  label: { color: 'white', fontSize: 16 },
  value: { color: 'silver', fontSize: 13 },
});
