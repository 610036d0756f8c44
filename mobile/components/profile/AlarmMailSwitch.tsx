import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useChangeAlarmMail } from '@/hooks/useCompany';
import { useIsOnline } from '@/hooks/useConnection';
import { usePermission } from '@/hooks/usePermission';
import { useActiveMembership } from '@/hooks/useSession';

/** Renders nothing for a viewer, who receives no alarm mail. */
export function AlarmMailSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canReceiveMail = usePermission('control');
  const { alarmMailEnabled } = useActiveMembership();
  const { mutate: changeAlarmMail, isPending } = useChangeAlarmMail();
  if (!canReceiveMail) return null;
  return (
    <View className="min-h-16 flex-row items-center gap-4 border-b border-divider py-2">
      <Icon name="mail-outline" />
      <View className="flex-1">
        <SwitchRow
          label={t('profile.alarmMail')}
          labelVariant="body"
          description={t('profile.alarmMailHint')}
          value={alarmMailEnabled}
          pending={isPending}
          disabled={!isOnline}
          onChange={changeAlarmMail}
        />
      </View>
    </View>
  );
}
