import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormNumberField } from '@/components/common/formFields';

export function FanRatingFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormNumberField
        integer
        name="ratedPowerW"
        label={t('deviceSetup.ratedPower')}
        unit={t('deviceMetrics.powerUnit')}
      />
      <FormNumberField
        integer
        name="maxRpm"
        label={t('deviceSetup.maxRpm')}
        unit={t('deviceMetrics.rpmUnit')}
        hint={t('deviceSetup.ratingsHint')}
      />
    </>
  );
}
