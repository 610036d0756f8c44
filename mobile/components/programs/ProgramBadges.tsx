import type { Program } from '@fanstead/domain/schemas/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import type { IconName } from '@/components/common/Icon';
import { useFormatter } from '@/hooks/useFormatter';
import type { Tone } from '@/theme/tones';
import { describeScheduleEnd } from './describeSchedule';

const STATE_APPEARANCES: Record<Program['state'], { tone: Tone; icon: IconName }> = {
  draft: { tone: 'warning', icon: 'pencil' },
  testing: { tone: 'info', icon: 'flask' },
  active: { tone: 'success', icon: 'checkmark-circle' },
  inactive: { tone: 'danger', icon: 'pause' },
};

export function ProgramBadges({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const scheduleEnd = describeScheduleEnd(program, t, useFormatter());
  return (
    <>
      <Badge label={t(`programs.states.${program.state}`)} {...STATE_APPEARANCES[program.state]} />
      {program.state === 'draft' && <Badge label={t('programs.needsTest')} icon="flask-outline" />}
      {scheduleEnd !== null && <Badge label={scheduleEnd} icon="time-outline" />}
    </>
  );
}
