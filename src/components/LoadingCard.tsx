import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { Placeholder } from './Placeholder';

/** A skeleton card. Without children it has the shape of a list row. */
export function LoadingCard({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        {children ?? (
          <>
            <Placeholder width="55%" height={16} />
            <Placeholder width="35%" />
            <Placeholder width="75%" />
          </>
        )}
      </Card>
    </View>
  );
}
