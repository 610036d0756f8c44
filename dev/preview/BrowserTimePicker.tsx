import { Button } from '@fanstead/mobile/components/common/Button';
import { Dialog } from '@fanstead/mobile/components/common/Dialog';
import type { TimePickerProps } from '@fanstead/mobile/services/platform/platformServices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function BrowserTimePicker({ title, value, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [time, setTime] = useState(value);
  const confirmButton = <Button label={t('common.done')} disabled={time === ''} onPress={() => onConfirm(time)} />;
  return (
    <Dialog visible title={title} onClose={onCancel} footer={confirmButton}>
      <input
        type="time"
        aria-label={title}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{ alignSelf: 'center', fontSize: 32 }}
      />
    </Dialog>
  );
}
