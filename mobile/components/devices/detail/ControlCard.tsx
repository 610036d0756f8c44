import { MAX_VALVE_RUN_MIN } from '@fanstead/domain/schemas/command';
import type { Device } from '@fanstead/domain/schemas/device';
import { MINUTE_MS } from '@fanstead/domain/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SpeedSlider } from '@/components/common/SpeedSlider';
import { StepSlider } from '@/components/common/StepSlider';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission } from '@/hooks/usePermission';
import { useDeviceControl, type DeviceControl } from './useDeviceControl';

const DEFAULT_RUN_MIN = 5;

interface PowerSwitchProps {
  control: DeviceControl;
  label: string;
  description: string;
}

function PowerSwitch({ control, label, description }: PowerSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SwitchRow
      label={label}
      description={control.isPending ? t('deviceControls.pending') : description}
      value={control.isOn}
      pending={control.isPending}
      disabled={control.isDisabled}
      onChange={(isOn) => control.sendCommand({ action: isOn ? 'on' : 'off' })}
    />
  );
}

function FanControls({ control, hasSpeedControl }: { control: DeviceControl; hasSpeedControl: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PowerSwitch
        control={control}
        label={t('deviceTypes.fan')}
        description={control.isOn ? t('deviceControls.switchedOn') : t('deviceControls.switchedOff')}
      />
      {hasSpeedControl && (
        <SpeedSlider
          label={t('deviceControls.speed')}
          value={control.speedPct}
          disabled={control.isDisabled}
          onChange={(value) => control.sendCommand({ action: 'setSpeed', value })}
        />
      )}
    </>
  );
}

function SprinklerControls({ control }: { control: DeviceControl }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [runMin, setRunMin] = useState(DEFAULT_RUN_MIN);

  function formatMinutes(minutes: number): string {
    return formatDuration(minutes * MINUTE_MS);
  }

  return (
    <>
      <PowerSwitch
        control={control}
        label={t('deviceControls.valve')}
        description={t('deviceControls.safetyLimit', { duration: formatMinutes(MAX_VALVE_RUN_MIN) })}
      />
      <StepSlider
        label={t('deviceControls.timedRun')}
        minimum={1}
        maximum={MAX_VALVE_RUN_MIN}
        step={1}
        value={runMin}
        formatValue={formatMinutes}
        disabled={control.isDisabled}
        onChange={setRunMin}
      />
      <Button
        label={t('deviceControls.runFor', { duration: formatMinutes(runMin) })}
        disabled={control.isDisabled}
        onPress={() => control.sendCommand({ action: 'sprinklerRun', value: runMin })}
      />
    </>
  );
}

export function ControlCard({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const control = useDeviceControl(device);
  const hasControlPermission = usePermission('control');
  return (
    <Card className="gap-3">
      {device.type === 'fan' ? (
        <FanControls control={control} hasSpeedControl={device.speedControl} />
      ) : (
        <SprinklerControls control={control} />
      )}
      {!hasControlPermission && (
        <AppText variant="small" color="muted">
          {t('deviceControls.viewOnly')}
        </AppText>
      )}
    </Card>
  );
}
