import type { Membership } from '@fanstead/domain/schemas/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { BarnIllustration } from '@/components/illustrations/BarnIllustration';
import { RoleBadge } from '@/components/members/RoleBadge';

interface CompanyCardProps {
  membership: Membership;
  isActive: boolean;
  onPress: () => void;
}

export function CompanyCard({ membership, isActive, onPress }: CompanyCardProps): ReactElement {
  const { t } = useTranslation();
  const { companyName, role, activeAlarmCount } = membership;
  return (
    <ListCard
      picture={<BarnIllustration species="mixed" size={56} />}
      title={companyName}
      subtitle={isActive ? t('companies.current') : undefined}
      badge={
        <>
          <RoleBadge role={role} />
          {activeAlarmCount > 0 ? (
            <Badge tone="danger" icon="notifications" label={t('companies.alarmCount', { count: activeAlarmCount })} />
          ) : (
            <Badge tone="success" icon="checkmark" label={t('companies.noAlarms')} />
          )}
        </>
      }
      trailing={
        isActive ? (
          <Icon name="checkmark-circle" color="accentStrong" />
        ) : (
          <Icon name="chevron-forward" size={20} color="muted" />
        )
      }
      onPress={onPress}
    />
  );
}
