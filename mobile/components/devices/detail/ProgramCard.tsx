import type { Device } from '@fanstead/domain/schemas/device';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { Notice } from '@/components/common/Notice';
import { ProgramIllustration } from '@/components/illustrations/ProgramIllustration';
import { useFormatter } from '@/hooks/useFormatter';
import { useCanControl } from '@/hooks/usePermission';
import { useServerTimeMs } from '@/hooks/useServerTimeMs';
import { useHasManualOverride } from '../useHasManualOverride';
import { useResumeAutomatic } from './deviceQueries';

function OverrideNotice({ device, overrideUntil }: { device: Device; overrideUntil: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const canControl = useCanControl();
  const resumeMutation = useResumeAutomatic(device.id);
  const duration = formatDuration(Date.parse(overrideUntil) - useServerTimeMs());
  return (
    <Notice
      tone="warning"
      icon="hand-left"
      title={t('override.title')}
      message={t('override.message', { name: device.overrideByName, duration })}
    >
      <Button
        compact
        label={t('override.resume')}
        loading={resumeMutation.isPending}
        disabled={!canControl}
        onPress={resumeMutation.mutate}
      />
    </Notice>
  );
}

/** Shows the active program that controls `device`, and the manual override that pauses it. */
export function ProgramCard({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasManualOverride = useHasManualOverride(device);
  const { activeProgram, maintenanceLock, overrideUntil } = device;
  if (activeProgram === null) return null;
  return (
    <ListCard
      picture={<ProgramIllustration size={44} />}
      title={activeProgram.name}
      subtitle={hasManualOverride || maintenanceLock ? t('override.programPaused') : t('override.programInControl')}
      trailing={<Icon name="chevron-forward" size={20} color="muted" />}
      onPress={() => navigation.navigate('ProgramDetail', { programId: activeProgram.id })}
    >
      {hasManualOverride && overrideUntil !== null && <OverrideNotice device={device} overrideUntil={overrideUntil} />}
    </ListCard>
  );
}
