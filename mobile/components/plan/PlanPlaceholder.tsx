import type { Floor } from '@fanstead/domain/schemas/barn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { NoPlanIllustration } from '@/components/illustrations/NoPlanIllustration';
import { usePermission } from '@/hooks/usePermission';
import { PlanUploadButton } from './PlanUploadButton';

export function PlanPlaceholder({ floor }: { floor: Floor }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = usePermission('manage');
  return (
    <View className="items-center gap-3 rounded-card border border-dashed border-disabled p-4">
      <NoPlanIllustration size={112} />
      <View>
        <AppText variant="strong" centered>
          {t('plan.empty.title')}
        </AppText>
        <AppText variant="small" color="muted" centered>
          {isAdmin ? t('plan.empty.messageForAdmin') : t('plan.empty.message')}
        </AppText>
      </View>
      {isAdmin && <PlanUploadButton floor={floor} />}
    </View>
  );
}
