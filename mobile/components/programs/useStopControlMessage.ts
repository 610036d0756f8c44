import type { Program } from '@fanstead/domain/schemas/program';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { useProgramDevices } from './useProgramDevices';

/** Says what happens when `program` stops controlling, and names its fans. */
export function useStopControlMessage(program: Program): string {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const fanNames = formatList(useProgramDevices(program).fans.map(({ name }) => name));
  const fanMessage = t('programs.stopControl.fans', { fanNames });
  return program.sprinkler === null ? fanMessage : `${fanMessage} ${t('programs.stopControl.sprinkler')}`;
}
