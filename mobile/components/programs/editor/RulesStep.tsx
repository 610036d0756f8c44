import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import type { DeviceOptions, ProgramFormValues } from './formValues';
import { RuleFields } from './RuleFields';

export function RulesStep({ options }: { options: DeviceOptions }): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const { sensorIds, enabled } = useFormikContext<ProgramFormValues>().values;
  const sensorNames = options.sensors.filter(({ value }) => sensorIds.includes(value)).map(({ label }) => label);
  return (
    <>
      <Notice icon="thermometer-outline" title={t('programTest.temperature')} message={formatList(sensorNames)} />
      <RuleFields name="rules" />
      <AppText variant="small" color="muted">
        {enabled.minimumVentilation ? t('programEditor.belowRulesVentilation') : t('programEditor.belowRulesOff')}
      </AppText>
    </>
  );
}
