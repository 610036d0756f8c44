import { hasPassedTest } from '@fanstead/domain/programs/programState';
import type { Program } from '@fanstead/domain/schemas/program';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/common/ListCard';
import { Switch } from '@/components/common/Switch';
import { ProgramIllustration } from '@/components/illustrations/ProgramIllustration';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useBarn } from '@/hooks/useBarn';
import { useFormatter } from '@/hooks/useFormatter';
import { useCanControl } from '@/hooks/usePermission';
import { activateProgram } from '@/services/programsApi';
import { showToast } from '@/services/toast';
import { DeactivateDialog } from './DeactivateDialog';
import { EvaluationSummary } from './EvaluationSummary';
import { ProgramBadges } from './ProgramBadges';
import { useProgramDevices } from './useProgramDevices';
import { useProgramErrors } from './useProgramErrors';

function ProgramSwitch({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const { describeRequestError } = useProgramErrors();
  const activation = useApiMutation(['programs', 'devices'], activateProgram);
  const [isDeactivating, setIsDeactivating] = useState(false);

  function toggleProgram(isEnabled: boolean): void {
    if (isEnabled) activation.mutateAsync(program.id).catch((error) => showToast('error', describeRequestError(error)));
    else setIsDeactivating(true);
  }

  return (
    <>
      <Switch
        label={t('programs.switchLabel', { name: program.name })}
        value={program.state === 'active'}
        pending={activation.isPending}
        disabled={!canControl || !hasPassedTest(program)}
        onChange={toggleProgram}
      />
      <DeactivateDialog program={program} visible={isDeactivating} onClose={() => setIsDeactivating(false)} />
    </>
  );
}

export function ProgramRow({ program }: { program: Program }): ReactElement {
  const navigation = useNavigation();
  const { formatDetails } = useFormatter();
  const barn = useBarn(program.barnId);
  const { targetName } = useProgramDevices(program);
  return (
    <ListCard
      picture={<ProgramIllustration size={56} />}
      title={program.name}
      subtitle={formatDetails([barn?.name, targetName])}
      badge={<ProgramBadges program={program} />}
      action={<ProgramSwitch program={program} />}
      onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
    >
      {program.evaluation && <EvaluationSummary evaluation={program.evaluation} />}
    </ListCard>
  );
}
