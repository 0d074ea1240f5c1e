import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from './LinkButton';

interface ShowMoreButtonProps {
  remainingCount: number;
  onPress(): void;
}

export function ShowMoreButton({ remainingCount, onPress }: ShowMoreButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkButton
      label={t('common.showMore', { remaining: remainingCount })}
      icon="chevron-down"
      onPress={onPress}
    />
  );
}
