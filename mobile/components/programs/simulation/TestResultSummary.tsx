import type { Program } from '@fanstead/domain/schemas/program';
import type { ProgramTestResult, TemperatureOutcome } from '@fanstead/domain/schemas/programTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDevices } from '@/hooks/useDevices';
import { useFormatter } from '@/hooks/useFormatter';
import { ActivateButton } from '../ActivateButton';
import { EvaluationSummary } from '../EvaluationSummary';
import { useProgramErrors } from '../useProgramErrors';
import { HistorySummary } from './HistorySummary';

function TemperatureSummary({ outcome }: { outcome: TemperatureOutcome }): ReactElement {
  const { releaseBelowC, outsideScheduleSpeedPct } = outcome;
  const { t } = useTranslation();
  const { formatPercent, formatTemperature } = useFormatter();
  const notes = [
    releaseBelowC === null ? [] : t('programTest.releaseBelow', { temperature: formatTemperature(releaseBelowC) }),
    outsideScheduleSpeedPct === null
      ? []
      : t('programTest.outsideSpeed', { speed: formatPercent(outsideScheduleSpeedPct) }),
  ];
  return <EvaluationSummary evaluation={outcome} notes={notes.flat()} large />;
}

function LockedDevicesNotice({ deviceIds }: { deviceIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const devices = useDevices().data?.filter(({ id }) => deviceIds.includes(id)) ?? [];
  if (devices.length === 0) return null;
  const deviceNames = formatList(devices.map(({ name }) => name));
  return <Notice tone="warning" icon="lock-closed" message={t('programTest.lockedDevices', { deviceNames })} />;
}

/** Everything of a test's result that precedes its commands. */
export function TestResultSummary({ program, result }: { program: Program; result: ProgramTestResult }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { describeTestErrors } = useProgramErrors();
  if (!result.passed)
    return <Notice tone="danger" title={t('programTest.failed')} message={describeTestErrors(result.errors)} />;
  return (
    <>
      <Notice tone="success" title={t('programTest.passed')} message={t('programTest.nothingSent')} />
      {result.temperature && <TemperatureSummary outcome={result.temperature} />}
      {result.history && <HistorySummary history={result.history} hasSprinkler={program.sprinkler !== null} />}
      <LockedDevicesNotice deviceIds={result.lockedDeviceIds} />
      {program.state !== 'active' && <ActivateButton program={program} onActivated={closeScreen} />}
      {result.commands.length > 0 && <SectionLabel label={t('programTest.commands')} />}
    </>
  );
}
