import type { Role } from '@fanstead/domain/schemas/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/theme/tones';

export const ROLE_APPEARANCES: Record<Role, { tone: Tone; icon: IconName }> = {
  admin: { tone: 'info', icon: 'shield-checkmark-outline' },
  operator: { tone: 'neutral', icon: 'options-outline' },
  viewer: { tone: 'neutral', icon: 'eye-outline' },
};

export function RoleBadge({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...ROLE_APPEARANCES[role]} label={t(`roles.${role}`)} />;
}
