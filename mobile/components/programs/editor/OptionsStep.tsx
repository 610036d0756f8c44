import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { FormNumberField, FormPickerField } from '@/components/common/formFields';
import { useFormatter } from '@/hooks/useFormatter';
import type { DeviceOptions, ProgramFormValues } from './formValues';
import { MoreOptions } from './MoreOptions';
import { OptionalSection } from './OptionalSection';
import { ScheduleSection } from './ScheduleSection';

function SprinklerSection({ valves }: Pick<DeviceOptions, 'valves'>): ReactElement {
  const { t } = useTranslation();
  const { tempUnitLabel } = useFormatter();
  const minuteUnit = t('programEditor.minuteUnit');
  return (
    <OptionalSection name="sprinkler" label={t('deviceTypes.sprinkler')} description={t('programEditor.sprinklerHint')}>
      <FormPickerField name="sprinkler.deviceId" label={t('deviceControls.valve')} options={valves} />
      <FormNumberField name="sprinkler.aboveC" label={t('programEditor.openAbove')} unit={tempUnitLabel} signed />
      <FormNumberField name="sprinkler.runMin" label={t('programEditor.runTime')} unit={minuteUnit} integer />
      <FormNumberField name="sprinkler.cooldownMin" label={t('programEditor.cooldown')} unit={minuteUnit} integer />
    </OptionalSection>
  );
}

export function OptionsStep({ options }: { options: DeviceOptions }): ReactElement {
  const { t } = useTranslation();
  const { enabled } = useFormikContext<ProgramFormValues>().values;
  const failSafeHint = enabled.minimumVentilation
    ? t('programEditor.failSafeVentilationHint')
    : t('programEditor.failSafeHint');
  return (
    <>
      <ScheduleSection />
      <SprinklerSection valves={options.valves} />
      <Card>
        <FormNumberField
          name="failSafeSpeedPct"
          label={t('programs.failSafe')}
          hint={failSafeHint}
          unit={t('deviceMetrics.percentUnit')}
          integer
        />
      </Card>
      <MoreOptions valves={options.valves} />
    </>
  );
}
