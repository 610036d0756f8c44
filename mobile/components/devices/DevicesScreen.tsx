import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.devices')} live>
      {null}
    </Screen>
  );
}
