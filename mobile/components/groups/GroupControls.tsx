import { OVERRIDE_DURATION_MS } from '@fanstead/domain/commands/commandLifecycle';
import { SPEED_STEP_PCT, type FanCommandRequest } from '@fanstead/domain/schemas/command';
import type { Device } from '@fanstead/domain/schemas/device';
import type { FanGroup } from '@fanstead/domain/schemas/group';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SpeedSlider } from '@/components/common/SpeedSlider';
import { useFormatter } from '@/hooks/useFormatter';
import { useCanControl, usePermission } from '@/hooks/usePermission';
import { StopAllDialog } from './StopAllDialog';

const INITIAL_SPEED_PCT = 50;

interface GroupControlsProps {
  group: FanGroup;
  fans: Device[];
  /** The action whose request is in progress. */
  sendingAction: FanCommandRequest['action'] | null;
  onAction: (request: FanCommandRequest) => void;
}

export function GroupControls({ group, fans, sendingAction, onAction }: GroupControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatter();
  const isPermitted = usePermission('control');
  const disabled = !useCanControl();
  const [speedPct, setSpeedPct] = useState(INITIAL_SPEED_PCT);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const programName = fans.find((fan) => fan.activeProgram)?.activeProgram?.name;
  const overrideHint =
    programName && t('groups.overrideHint', { programName, duration: formatDuration(OVERRIDE_DURATION_MS) });
  const hint = isPermitted ? overrideHint : t('deviceControls.viewOnly');

  function stopAllFans(): void {
    setIsConfirmingStop(false);
    onAction({ action: 'off' });
  }

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap gap-3">
        <Button
          compact
          icon="power"
          label={t('groups.allOn')}
          className="grow"
          disabled={disabled}
          loading={sendingAction === 'on'}
          onPress={() => onAction({ action: 'on' })}
        />
        <Button
          compact
          variant="outline"
          icon="stop"
          label={t('groups.allOff')}
          className="grow"
          disabled={disabled}
          loading={sendingAction === 'off'}
          onPress={() => setIsConfirmingStop(true)}
        />
      </View>
      {fans.some((fan) => fan.speedControl) && (
        <View className="gap-3">
          {/* The slider has no 0, so that every stop of the group is confirmed. */}
          <SpeedSlider
            label={t('groups.newSpeed')}
            value={speedPct}
            minimumPct={SPEED_STEP_PCT}
            disabled={disabled}
            onChange={setSpeedPct}
          />
          <Button
            compact
            variant="outline"
            icon="speedometer-outline"
            label={t('groups.setSpeed', { speed: formatPercent(speedPct) })}
            disabled={disabled}
            loading={sendingAction === 'setSpeed'}
            onPress={() => onAction({ action: 'setSpeed', value: speedPct })}
          />
        </View>
      )}
      {!!hint && (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      )}
      <StopAllDialog
        group={group}
        visible={isConfirmingStop}
        onConfirm={stopAllFans}
        onCancel={() => setIsConfirmingStop(false)}
      />
    </Card>
  );
}
