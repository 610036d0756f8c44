import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { PickerDialog } from '@/components/common/PickerDialog';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import type { PlanEditor } from './usePlanEditor';

function getInstruction(t: TFunction, { selection, isRowStarted }: PlanEditor): string {
  const nextDevice = isRowStarted ? selection.at(-1) : selection[0];
  if (nextDevice === undefined) return t('plan.instructions.idle');
  const { name } = nextDevice;
  if (selection.length === 1) return t('plan.instructions.single', { name });
  return isRowStarted ? t('plan.instructions.rowEnd', { name }) : t('plan.instructions.rowStart', { name });
}

/** Says what the next tap on the plan does, and offers the action that applies to the selection. */
export function SelectionBar({ editor }: { editor: PlanEditor }): ReactElement {
  const { selection, rowCandidates, setRowLength, moveDevice } = editor;
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const placedDevice = selection.find(({ posX }) => posX !== null);
  const instruction = getInstruction(t, editor);
  useAnnouncement(instruction);
  return (
    <View className="min-h-16 flex-row items-center gap-3">
      <AppText
        variant={selection.length > 0 ? 'label' : 'small'}
        color={selection.length > 0 ? 'accentStrong' : 'muted'}
        className="flex-1"
      >
        {instruction}
      </AppText>
      {placedDevice && (
        <Button compact variant="outline" label={t('plan.unplace')} onPress={() => moveDevice(placedDevice.id, null)} />
      )}
      {rowCandidates.length > 1 && (
        <Button
          compact
          variant="outline"
          icon="ellipsis-horizontal"
          label={t('plan.row.action')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <PickerDialog
        visible={isPickerOpen}
        title={t('plan.row.title')}
        options={rowCandidates.map(({ name }, index) => ({
          value: index + 1,
          label: name,
          description: t('deviceSetup.deviceCount', { count: index + 1 }),
        }))}
        value={selection.length}
        onSelect={setRowLength}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
