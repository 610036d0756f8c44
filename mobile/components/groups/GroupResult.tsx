import { indexById } from '@fanstead/domain/collections';
import type { Command } from '@fanstead/domain/schemas/command';
import type { Device } from '@fanstead/domain/schemas/device';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useLiveCommands } from '@/hooks/useCommands';
import { usePlatform } from '@/hooks/usePlatform';
import { FanResultRow } from './FanResultRow';

/** Failures come first, so that they are visible without scrolling through 50 fans. */
const STATUS_ORDER: Record<Command['status'], number> = { failed: 0, timeout: 0, pending: 1, acked: 1 };

/** Shows the result of a group action as it fills in, one row per fan. */
export function GroupResult({ sentCommands, fans }: { sentCommands: Command[]; fans: Device[] }): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();
  const commands = useLiveCommands(sentCommands);
  const fansById = indexById(fans);
  const totalCount = commands.length;
  const successCount = commands.filter(({ status }) => status === 'acked').length;
  const isComplete = commands.every(({ status }) => status !== 'pending');
  const isSuccess = successCount === totalCount;
  const summary = t(isComplete ? 'groups.result.complete' : 'groups.result.inProgress', { successCount, totalCount });
  const resultColor = isSuccess ? 'success' : 'danger';

  useEffect(() => {
    if (!isComplete) return;
    playHaptic(isSuccess ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(summary);
  }, [isComplete, isSuccess, playHaptic, summary]);

  return (
    <Card className="gap-3">
      <AppText role="heading" variant="heading" color={isComplete ? resultColor : 'ink'}>
        {summary}
      </AppText>
      <ProgressBar label={summary} fraction={successCount / totalCount} />
      {[...commands]
        .sort((first, second) => STATUS_ORDER[first.status] - STATUS_ORDER[second.status])
        .map((command) => {
          const fan = fansById.get(command.deviceId);
          return fan && <FanResultRow key={command.id} fan={fan} command={command} />;
        })}
    </Card>
  );
}
