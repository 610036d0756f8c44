import { LOCALES } from '@fanstead/domain/locales';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { useLanguage } from '@/hooks/useLanguage';
import type { TimePickerProps } from './platformServices';

/**
 * The picker works in UTC. A local date can lack an hour, and Hermes applies today's UTC offset to past
 * dates while the native picker applies the historical one, which differs in Turkey.
 */
const PICKER_TIMEZONE = 'UTC';

function parseTime(time: string): Date {
  return moment.utc(`2001-01-01T${time}`).toDate();
}

function formatTime(date: Date): string {
  return moment.utc(date).locale('en').format('HH:mm');
}

function AndroidTimePicker({ value, onConfirm, onCancel }: TimePickerProps): null {
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      timeZoneName: PICKER_TIMEZONE,
      value: parseTime(value),
      onValueChange: (_event, date) => onConfirm(formatTime(date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openPicker(), []);
  return null;
}

/** iOS has no picker dialog of its own. The result is reported after the closing animation. */
function IosTimePicker({ title, value, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [date, setDate] = useState(() => parseTime(value));
  const [result, setResult] = useState<'confirmed' | 'canceled' | null>(null);

  return (
    <Dialog
      visible={result === null}
      title={title}
      scrollable={false}
      onClose={() => setResult('canceled')}
      onClosed={() => (result === 'confirmed' ? onConfirm(formatTime(date)) : onCancel())}
      footer={
        <>
          <Button label={t('common.done')} onPress={() => setResult('confirmed')} />
          <Button label={t('common.cancel')} variant="cancel" onPress={() => setResult('canceled')} />
        </>
      }
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        timeZoneName={PICKER_TIMEZONE}
        locale={LOCALES[language]}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </Dialog>
  );
}

export const NativeTimePicker = Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;
