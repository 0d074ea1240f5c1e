import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField, VERBATIM_INPUT } from '../../components/TextField';
import { spacing } from '../../theme/metrics';

export function NoteSearchInput({
  query,
  onChange,
}: {
  query: string;
  onChange(query: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...VERBATIM_INPUT}
      label={t('noteList.search')}
      isLabelHidden
      placeholder={t('noteList.searchPlaceholder')}
      value={query}
      onChangeText={onChange}
      returnKeyType="search"
      style={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" />
        </View>
      }
      trailing={
        query !== '' && (
          <IconButton label={t('noteList.clearSearch')} icon="close" onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
  input: { paddingHorizontal: spacing.sm, fontSize: 15 },
});
