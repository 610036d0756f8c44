import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { FanIllustration } from '@/components/illustrations/FanIllustration';
import { FarmIllustration } from '@/components/illustrations/FarmIllustration';
import { useIsOnline } from '@/hooks/useConnection';
import { usePermission } from '@/hooks/usePermission';

/** Leads an admin to the next step while the company has no devices. */
export function SetupPrompt({ hasBarns }: { hasBarns: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = usePermission('manage');
  const isOnline = useIsOnline();
  const step = hasBarns ? 'devices' : 'barn';
  const action = {
    label: hasBarns ? t('devices.add') : t('dashboard.setup.addBarn'),
    disabled: !isOnline,
    onPress: () => (hasBarns ? navigation.navigate('DeviceSetup') : navigation.navigate('BarnForm')),
  };
  return (
    <EmptyState
      illustration={hasBarns ? FanIllustration : FarmIllustration}
      title={t(`dashboard.setup.${step}.title`)}
      message={t(`dashboard.setup.${step}.message`)}
      action={isAdmin ? action : undefined}
    />
  );
}
