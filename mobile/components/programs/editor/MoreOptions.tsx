import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormMultiPickerField, FormNumberField } from '@/components/common/formFields';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useFormatter } from '@/hooks/useFormatter';
import type { DeviceOptions, ProgramFormValues } from './formValues';
import { OptionalSection } from './OptionalSection';
import { RuleFields } from './RuleFields';

function usesMoreOptions({ hysteresisC, enabled, sprinkler }: ProgramFormValues): boolean {
  const hasValveSequence = sprinkler.additionalDeviceIds.length > 0;
  return hysteresisC !== null || enabled.outsideScheduleRules || enabled.minimumVentilation || hasValveSequence;
}

function VentilationSection(): ReactElement {
  const { t } = useTranslation();
  const minuteUnit = t('programEditor.minuteUnit');
  return (
    <OptionalSection
      name="minimumVentilation"
      label={t('programs.minimumVentilation')}
      description={t('programEditor.ventilationHint')}
    >
      <FormNumberField
        name="minimumVentilation.speedPct"
        label={t('deviceControls.speed')}
        unit={t('deviceMetrics.percentUnit')}
        integer
      />
      <FormNumberField
        name="minimumVentilation.runMin"
        label={t('programEditor.fanRunTime')}
        unit={minuteUnit}
        integer
      />
      <FormNumberField
        name="minimumVentilation.intervalMin"
        label={t('programEditor.interval')}
        unit={minuteUnit}
        integer
      />
    </OptionalSection>
  );
}

/** Collapsed only while none of the options is in use, so it never hides a setting or an error. */
export function MoreOptions({ valves }: Pick<DeviceOptions, 'valves'>): ReactElement {
  const { t } = useTranslation();
  const { tempUnitLabel } = useFormatter();
  const { values } = useFormikContext<ProgramFormValues>();
  const [isExpanded, setIsExpanded] = useState(() => usesMoreOptions(values));
  const { enabled, sprinkler } = values;
  if (!isExpanded) {
    return (
      <Button
        variant="link"
        icon="chevron-down"
        label={t('programEditor.moreOptions')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <SectionLabel label={t('programEditor.moreOptions')} />
      <Card>
        <FormNumberField
          name="hysteresisC"
          label={t('programs.hysteresis')}
          hint={t('programEditor.hysteresisHint')}
          unit={tempUnitLabel}
        />
      </Card>
      <OptionalSection
        name="outsideScheduleRules"
        label={t('programs.outsideRules')}
        description={t('programEditor.outsideRulesHint')}
        disabled={!enabled.schedule}
      >
        <RuleFields name="outsideScheduleRules" />
      </OptionalSection>
      <VentilationSection />
      <Card>
        <FormMultiPickerField
          name="sprinkler.additionalDeviceIds"
          label={t('programEditor.additionalValves')}
          hint={t('programEditor.additionalValvesHint')}
          options={valves.filter(({ value }) => value !== sprinkler.deviceId)}
          disabled={!enabled.sprinkler}
        />
      </Card>
    </>
  );
}
