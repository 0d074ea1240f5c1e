import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { spacing } from '../../theme/metrics';

const FEATURES = [
  { feature: 'scan', icon: 'qrcode-scan' },
  { feature: 'declare', icon: 'truck-fast-outline' },
  { feature: 'follow', icon: 'history' },
] as const;

export function FirstRunView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout isTab title={t('common.appName')} caption={t('common.tagline')}>
      <ScrollContent contentContainerStyle={styles.content}>
        <BrandMark />
        <View style={styles.introduction}>
          <ThemedText role="heading" variant="display" isCentered>
            {t('firstRun.title')}
          </ThemedText>
          <ThemedText color="textSecondary" isCentered>
            {t('firstRun.message')}
          </ThemedText>
        </View>
        <Button
          label={t('accounts.add')}
          icon="plus"
          onPress={() => navigation.navigate('AccountForm')}
        />
        <Card isList style={styles.features}>
          <DividedList>
            {FEATURES.map(({ feature, icon }) => (
              <ListRow
                key={feature}
                leading={<IconTile icon={icon} size={44} />}
                title={t(`firstRun.${feature}.title`)}
                caption={t(`firstRun.${feature}.caption`)}
              />
            ))}
          </DividedList>
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
  features: { marginTop: spacing.sm },
});
