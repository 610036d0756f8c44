import type { Command } from '@fanstead/domain/schemas/command';
import type { Device } from '@fanstead/domain/schemas/device';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLockDescription } from '@/components/barns/useLockDescription';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import { LOCK_APPEARANCE } from '@/components/devices/deviceAppearance';
import { useCommandFailureMessage } from '@/hooks/useCommandFailureMessage';

function ResultSymbol({ command: { status, failureReason } }: { command: Command }): ReactElement {
  if (status === 'pending') return <Spinner />;
  if (status === 'acked') return <Icon name="checkmark-circle" color="success" />;
  if (failureReason === 'deviceLocked') return <Icon name={LOCK_APPEARANCE.icon} color={LOCK_APPEARANCE.tone} />;
  return <Icon name="close-circle" color="danger" />;
}

export const FanResultRow = memo(function FanResultRow({
  fan,
  command,
}: {
  fan: Device;
  command: Command;
}): ReactElement {
  const { t } = useTranslation();
  const getFailureMessage = useCommandFailureMessage();
  const lockDescription = useLockDescription(fan);
  const { status } = command;
  const hasFailed = status === 'failed' || status === 'timeout';
  const resultText = hasFailed
    ? (getFailureMessage(command) ?? t('commandHistory.superseded'))
    : t(`groups.result.${status}`);
  return (
    <View accessible role="listitem" className="flex-row gap-2">
      <View className="h-6 w-6 items-center justify-center">
        <ResultSymbol command={command} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText>{fan.name}</AppText>
        <AppText variant="small" color={hasFailed ? 'danger' : 'muted'}>
          {resultText}
        </AppText>
        {command.failureReason === 'deviceLocked' && (
          <AppText variant="small" color="muted" className="w-full">
            {lockDescription}
          </AppText>
        )}
      </View>
    </View>
  );
});
