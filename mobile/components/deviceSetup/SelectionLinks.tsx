import type { DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import type { DiscoverySelection } from './useDiscoverySelection';

/** Selects all of `devices`, none of them, or those between the first and the last selected one. */
export function SelectionLinks({
  devices,
  selection,
}: {
  devices: DiscoveredDevice[];
  selection: DiscoverySelection;
}): ReactElement {
  const { isSelected, setSelected } = selection;
  const { t } = useTranslation();
  const selectedStates = devices.map(isSelected);
  const hasSelection = selectedStates.includes(true);
  const range = devices.slice(selectedStates.indexOf(true), selectedStates.lastIndexOf(true) + 1);
  const hasGap = !range.every(isSelected);
  return (
    <View className="-mx-4 flex-row justify-between">
      <Button
        variant="link"
        className="shrink"
        label={hasGap ? t('deviceSetup.selectRange') : t('picker.selectAll')}
        disabled={!selectedStates.includes(false)}
        onPress={() => setSelected(hasGap ? range : devices, true)}
      />
      {hasSelection && (
        <Button
          variant="link"
          className="shrink"
          label={t('deviceSetup.selectNone')}
          onPress={() => setSelected(devices, false)}
        />
      )}
    </View>
  );
}
