import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/Screen';

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.programs')} live>
      {null}
    </Screen>
  );
}
