import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineIllustration } from '@/components/illustrations/OfflineIllustration';
import { EmptyState } from './EmptyState';

export function ErrorState({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={OfflineIllustration}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
