import type { ThiLevel } from '@fanstead/domain/climate/thi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import type { Tone } from '@/theme/tones';

export const THI_TONES: Record<ThiLevel, Tone> = {
  none: 'success',
  mild: 'warning',
  moderate: 'warning',
  severe: 'danger',
  emergency: 'danger',
  extreme: 'danger',
};

export function ThiBadge({ level }: { level: ThiLevel }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`thiLevels.${level}`)} tone={THI_TONES[level]} icon={level === 'none' ? 'leaf' : 'sunny'} />;
}
