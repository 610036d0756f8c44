import { hasPassedTest } from '@fanstead/domain/programs/programState';
import type { Program } from '@fanstead/domain/schemas/program';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useCanControl, usePermission } from '@/hooks/usePermission';
import { ActivateButton } from './ActivateButton';
import { DeactivateDialog } from './DeactivateDialog';

export function ProgramControls({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canControl = useCanControl();
  const isViewer = !usePermission('control');
  const [isDeactivating, setIsDeactivating] = useState(false);
  const needsTest = !hasPassedTest(program);
  return (
    <>
      <Button
        label={t('programs.test')}
        icon="flask-outline"
        variant={needsTest ? 'primary' : 'outline'}
        disabled={!canControl}
        onPress={() => navigation.navigate('ProgramTest', { programId: program.id })}
      />
      {program.state === 'active' ? (
        <Button
          label={t('programs.deactivate')}
          icon="pause"
          variant="outline"
          disabled={!canControl}
          onPress={() => setIsDeactivating(true)}
        />
      ) : (
        <ActivateButton key={program.version} program={program} />
      )}
      {(isViewer || needsTest) && (
        <AppText variant="small" color="muted" centered>
          {isViewer ? t('programs.viewOnly') : t('programs.testFirst')}
        </AppText>
      )}
      <DeactivateDialog program={program} visible={isDeactivating} onClose={() => setIsDeactivating(false)} />
    </>
  );
}
