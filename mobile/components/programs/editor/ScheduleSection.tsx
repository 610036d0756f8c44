import { HIGH_TEMP_THRESHOLD_C } from '@fanstead/domain/devices/reportedState';
import { useField, useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { PickerPill } from '@/components/common/PickerPill';
import { useFormatter } from '@/hooks/useFormatter';
import { usePlatform } from '@/hooks/usePlatform';
import { describeScheduleEnd, ISO_WEEKDAYS } from '../describeSchedule';
import type { ProgramFormValues } from './formValues';
import { OptionalSection } from './OptionalSection';

function DaysField(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const [{ value: days }, { error }, { setValue }] = useField<number[]>('schedule.days');

  function toggleDay(day: number): void {
    void setValue(days.includes(day) ? days.filter((otherDay) => otherDay !== day) : [...days, day]);
  }

  return (
    <Field label={t('programEditor.days')} error={error}>
      <View className="flex-row flex-wrap gap-x-2">
        {ISO_WEEKDAYS.map((day) => (
          <Chip key={day} label={formatWeekday(day)} selected={days.includes(day)} onPress={() => toggleDay(day)} />
        ))}
      </View>
    </Field>
  );
}

function TimeField({ name, label }: { name: string; label: string }): ReactElement {
  const { TimePicker } = usePlatform();
  const { formatTimeOfDay } = useFormatter();
  const [{ value }, , { setValue }] = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(time: string): void {
    setIsOpen(false);
    void setValue(time);
  }

  return (
    <View className="flex-1">
      <PickerPill label={label} text={formatTimeOfDay(value)} icon="time-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <TimePicker title={label} value={value} onConfirm={confirmTime} onCancel={() => setIsOpen(false)} />}
    </View>
  );
}

function ScheduleEndNotice(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { enabled, schedule, outsideScheduleRules, minimumVentilation } = useFormikContext<ProgramFormValues>().values;
  const scheduleEnd = describeScheduleEnd(
    {
      schedule,
      outsideScheduleRules: enabled.outsideScheduleRules ? outsideScheduleRules : null,
      minimumVentilation: enabled.minimumVentilation ? minimumVentilation : null,
    },
    t,
    formatter,
  );
  if (scheduleEnd === null) return null;
  if (enabled.outsideScheduleRules) return <Notice message={scheduleEnd} />;
  const temperature = formatter.formatTemperature(HIGH_TEMP_THRESHOLD_C);
  return <Notice tone="warning" title={scheduleEnd} message={t('programs.reasons.stopDeferred', { temperature })} />;
}

export function ScheduleSection(): ReactElement {
  const { t } = useTranslation();
  const { start, end } = useFormikContext<ProgramFormValues>().values.schedule;
  return (
    <OptionalSection name="schedule" label={t('programs.schedule')} description={t('programEditor.scheduleHint')}>
      <DaysField />
      <Field hint={end <= start ? t('programEditor.endsNextDay') : undefined}>
        <View className="flex-row gap-3">
          <TimeField name="schedule.start" label={t('programEditor.start')} />
          <TimeField name="schedule.end" label={t('programEditor.end')} />
        </View>
      </Field>
      <ScheduleEndNotice />
    </OptionalSection>
  );
}
