import { hasPassedTest } from '@fanstead/domain/programs/programState';
import type { Program } from '@fanstead/domain/schemas/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCanControl } from '@/hooks/usePermission';
import { activateProgram } from '@/services/programsApi';
import { useProgramErrors } from './useProgramErrors';

export function ActivateButton({ program, onActivated }: { program: Program; onActivated?: () => void }): ReactElement {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const { describeRequestError } = useProgramErrors();
  const mutation = useApiMutation(['programs', 'devices'], (api) =>
    activateProgram(api, program.id).then(() => onActivated?.()),
  );
  return (
    <>
      {mutation.error && <Notice tone="danger" message={describeRequestError(mutation.error)} />}
      <Button
        label={t('programs.activate')}
        icon="power"
        loading={mutation.isPending}
        disabled={!canControl || !hasPassedTest(program)}
        onPress={mutation.mutate}
      />
    </>
  );
}
