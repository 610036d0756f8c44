import type { Command } from '@fanstead/domain/schemas/command';
import type { Device, DeviceType } from '@fanstead/domain/schemas/device';
import { MINUTE_MS } from '@fanstead/domain/time';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Spinner } from '@/components/common/Spinner';
import { useCommandFailureMessage } from '@/hooks/useCommandFailureMessage';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/i18n/formatter';
import type { ColorToken } from '@/theme/tokens';
import { useLatestCommands } from './deviceQueries';

type Outcome = 'pending' | 'acked' | 'superseded' | 'failed';

const OUTCOME_ICONS: Record<Outcome, { name: IconName; color: ColorToken }> = {
  pending: { name: 'ellipsis-horizontal-circle', color: 'muted' },
  acked: { name: 'checkmark-circle', color: 'success' },
  superseded: { name: 'remove-circle-outline', color: 'muted' },
  failed: { name: 'close-circle', color: 'danger' },
};

function getOutcome({ status, failureReason }: Command): Outcome {
  if (failureReason === 'superseded') return 'superseded';
  return status === 'timeout' ? 'failed' : status;
}

function describeAction({ action, value }: Command, type: DeviceType, t: TFunction, formatter: Formatter): string {
  switch (action) {
    case 'on':
      return t('commandHistory.switchOn');
    case 'off':
      return type === 'sprinkler' ? t('commandHistory.closeValve') : t('commandHistory.switchOff');
    case 'setSpeed':
      return t('commandHistory.setSpeed', { speed: formatter.formatPercent(value) });
    case 'sprinklerRun':
      return t('deviceControls.runFor', { duration: formatter.formatDuration((value ?? 0) * MINUTE_MS) });
  }
}

function describeIssuer({ source, issuedByName }: Command, t: TFunction): string {
  if (issuedByName === null) return t('commandHistory.safetyStop');
  return source === 'user' ? issuedByName : t(`commandHistory.issuers.${source}`, { name: issuedByName });
}

function CommandRow({ command, type }: { command: Command; type: DeviceType }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getFailureMessage = useCommandFailureMessage();
  const outcome = getOutcome(command);
  const icon = OUTCOME_ICONS[outcome];
  return (
    <View accessible className="flex-row gap-3 border-b border-divider py-3">
      <Icon {...icon} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="strong">{describeAction(command, type, t, formatter)}</AppText>
          <AppText variant="caption" color="muted">
            {formatter.formatDateTime(command.createdAt)}
          </AppText>
        </View>
        <AppText variant="small" color="muted">
          {describeIssuer(command, t)}
        </AppText>
        {outcome !== 'acked' && (
          <AppText variant="small" color={icon.color}>
            {outcome === 'failed' ? getFailureMessage(command) : t(`commandHistory.${outcome}`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function CommandHistory({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const commandsQuery = useLatestCommands(device.id);
  return (
    <View className="gap-1">
      <SectionLabel label={t('commandHistory.title')} />
      <QueryState query={commandsQuery} skeleton={<Spinner label={t('common.loading')} />}>
        {(commands) =>
          commands.length === 0 ? (
            <AppText variant="small" color="muted" className="py-3">
              {t('commandHistory.empty')}
            </AppText>
          ) : (
            commands.map((command) => <CommandRow key={command.id} command={command} type={device.type} />)
          )
        }
      </QueryState>
    </View>
  );
}
