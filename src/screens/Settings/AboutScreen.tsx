import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { APP_VERSION } from './appVersion';

function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <ThemedText variant="detail" color="textSecondary">
      {text}
    </ThemedText>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('about.title')} caption={t('about.version', { version: APP_VERSION })}>
      <ScrollContent>
        <Card>
          <BrandMark />
          <ThemedText isCentered>{t('common.independence')}</ThemedText>
        </Card>
        <Card heading={{ icon: 'cellphone-lock', title: t('about.stored.title') }}>
          <Paragraph text={t('about.stored.keys')} />
          <Paragraph text={t('about.stored.notes')} />
        </Card>
        <Card heading={{ icon: 'send-outline', title: t('about.sent.title') }}>
          <Paragraph text={t('about.sent.aade')} />
          <Paragraph text={t('about.sent.provider')} />
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
}
