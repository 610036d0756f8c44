import type { Program } from '@fanstead/domain/schemas/program';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteButton } from '@/components/common/DeleteButton';
import { EditButton } from '@/components/common/EditButton';
import { RecordList } from '@/components/common/RecordList';
import { RecordState } from '@/components/common/RecordState';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { useBarn } from '@/hooks/useBarn';
import { usePermission } from '@/hooks/usePermission';
import type { ScreenProps } from '@/navigation/types';
import { deleteProgram } from '@/services/programsApi';
import { EvaluationSummary } from './EvaluationSummary';
import { ProgramBadges } from './ProgramBadges';
import { ProgramControls } from './ProgramControls';
import { ProgramSettings } from './ProgramSettings';
import { useProgramDevices } from './useProgramDevices';
import { usePrograms } from './usePrograms';
import { useStopControlMessage } from './useStopControlMessage';

function DeleteProgramButton({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stopControlMessage = useStopControlMessage(program);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <DeleteButton
      label={t('programs.delete')}
      name={program.name}
      message={program.state === 'active' ? stopControlMessage : t('programs.deleteMessage')}
      invalidates={['programs', 'devices']}
      sendRequest={(api) => deleteProgram(api, program.id)}
      onDeleted={() => navigation.goBack()}
      isDialogOpen={isDialogOpen}
      onDialogToggle={setIsDialogOpen}
    />
  );
}

function ProgramDetail({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = usePermission('manage');
  const { sensors, fans, valves } = useProgramDevices(program);
  return (
    <RecordList
      records={[...sensors, ...fans, ...valves]}
      renderRecord={(device) => <DeviceRow device={device} />}
      header={
        <>
          <View className="flex-row flex-wrap justify-center gap-1.5">
            <ProgramBadges program={program} />
          </View>
          {program.evaluation && <EvaluationSummary evaluation={program.evaluation} large />}
          <ProgramControls program={program} />
          <ProgramSettings program={program} />
          <SectionLabel label={t('devices.title')} />
        </>
      }
      footer={isAdmin && <DeleteProgramButton program={program} />}
    />
  );
}

export function ProgramDetailScreen({ route, navigation }: ScreenProps<'ProgramDetail'>): ReactElement {
  const { programId } = route.params;
  const { t } = useTranslation();
  const programsQuery = usePrograms();
  const program = programsQuery.data?.find(({ id }) => id === programId);
  const barn = useBarn(program?.barnId);
  const editButton = (
    <EditButton label={t('programs.edit')} onPress={() => navigation.navigate('ProgramEditor', { programId })} />
  );
  return (
    <Screen live title={program?.name} subtitle={barn?.name} headerAction={program && editButton}>
      <RecordState query={programsQuery} record={program}>
        {(record) => <ProgramDetail key={record.id} program={record} />}
      </RecordState>
    </Screen>
  );
}
