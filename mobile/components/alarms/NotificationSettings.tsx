import { isAlarmRecipient } from '@fanstead/domain/accounts/memberRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconRow } from '@/components/common/IconRow';
import { Notice } from '@/components/common/Notice';
import { AlarmMailSwitch } from '@/components/profile/AlarmMailSwitch';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { useMembers } from '@/hooks/useMembers';
import { useCanManage } from '@/hooks/usePermission';
import { sendTestAlarm } from '@/services/alarmsApi';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const canManage = useCanManage();
  const recipients = useMembers().data?.filter(isAlarmRecipient);
  const { mutate: sendTest, data: testResult, error, isPending } = useApiMutation([], sendTestAlarm);
  return (
    <View className="gap-4">
      <View>
        {recipients && (
          <IconRow
            icon="people-outline"
            label={t('alarms.settings.recipients')}
            value={formatList(recipients.map(({ displayName }) => displayName))}
          />
        )}
        <AlarmMailSwitch />
      </View>
      <Button
        compact
        variant="outline"
        icon="notifications-outline"
        label={t('alarms.settings.sendTest')}
        loading={isPending}
        disabled={!canManage}
        onPress={sendTest}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {testResult && (
        <Notice
          tone="success"
          title={t('alarms.settings.testSent')}
          message={t(testResult.hasWebhook ? 'alarms.settings.checkMailAndWebhook' : 'alarms.settings.checkMail')}
        />
      )}
    </View>
  );
}
