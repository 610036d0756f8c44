import type { Floor } from '@fanstead/domain/schemas/barn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFloorLabel } from '@/components/barns/formatFloorLabel';
import { useBarnDevices } from '@/components/barns/useBarnDevices';
import { Button } from '@/components/common/Button';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { RecordState } from '@/components/common/RecordState';
import { Screen } from '@/components/common/Screen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useCanManage } from '@/hooks/usePermission';
import type { ScreenProps } from '@/navigation/types';
import { savePositions } from '@/services/barnsApi';
import { createTrayGesture } from './createTrayGesture';
import { DraggedMarker } from './DraggedMarker';
import { PlanCanvas } from './PlanCanvas';
import { PlanPlaceholder } from './PlanPlaceholder';
import { PlanUploadButton } from './PlanUploadButton';
import { SelectionBar } from './SelectionBar';
import { UnplacedTray } from './UnplacedTray';
import { useMarkerDrag } from './useMarkerDrag';
import { usePlanEditor, type PlanEditor } from './usePlanEditor';
import { usePlanScreen } from './usePlanScreen';
import { usePlanViewport } from './usePlanViewport';
import { ZoomButtons } from './ZoomButtons';

function EditablePlan({ floor, editor }: { floor: Floor; editor: PlanEditor }): ReactElement {
  const { placedDevices, unplacedDevices } = editor;
  const { t } = useTranslation();
  const viewport = usePlanViewport(floor);
  const drag = useMarkerDrag(editor.moveDevice);
  if (floor.planImageUrl === null) return <PlanPlaceholder floor={floor} />;

  const selectedIds = editor.selection.map(({ id }) => id);
  const draggedDevice = [...placedDevices, ...unplacedDevices].find(({ id }) => id === drag.deviceId);
  const canUndo = editor.unsavedPositions.length > 0 || editor.isRowStarted;
  return (
    <>
      <View className="z-10 flex-1">
        <PlanCanvas
          planImageUrl={floor.planImageUrl}
          devices={placedDevices}
          selectedIds={selectedIds}
          viewport={viewport}
          isPanEnabled
          drag={drag}
          onTap={editor.handleTap}
        />
        {draggedDevice && (
          <DraggedMarker device={draggedDevice} point={drag.point} viewportSize={viewport.layout.viewport} />
        )}
      </View>
      <View className="px-gutter pb-3">
        <SelectionBar editor={editor} />
        <View className="gap-3">
          <UnplacedTray
            devices={unplacedDevices}
            selectedIds={selectedIds}
            onPress={editor.toggleSelection}
            createGesture={(deviceId) => createTrayGesture(deviceId, viewport, drag)}
          />
          <View className="flex-row items-center gap-2">
            <IconButton icon="arrow-undo" label={t('plan.undo')} disabled={!canUndo} onPress={editor.undoEdit} />
            <PlanUploadButton floor={floor} />
            <ZoomButtons viewport={viewport} />
          </View>
        </View>
      </View>
    </>
  );
}

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactElement {
  const { barnId, floorId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const getErrorMessage = useErrorMessage();
  const canManage = useCanManage();
  const { barnsQuery, barn, floor } = usePlanScreen(route.params);
  const editor = usePlanEditor(useBarnDevices(barnId), floorId);
  const hasChanges = editor.unsavedPositions.length > 0;
  const saveMutation = useApiMutation(['devices'], (api) => savePositions(api, floorId, editor.unsavedPositions));
  const isSaving = saveMutation.isPending || saveMutation.isSuccess;

  function saveAndClose(): void {
    if (hasChanges) saveMutation.mutate(undefined, { onSuccess: closeScreen });
    else closeScreen();
  }

  return (
    <Screen
      live
      title={t('plan.edit')}
      subtitle={barn && floor && (barn.floors.length > 1 ? formatFloorLabel(t, floor) : barn.name)}
      headerAction={
        <Button compact label={t('common.save')} loading={isSaving} disabled={!canManage} onPress={saveAndClose} />
      }
    >
      {saveMutation.isError && (
        <View className="px-gutter pb-2">
          <Notice tone="danger" message={getErrorMessage(saveMutation.error)} />
        </View>
      )}
      <View pointerEvents={isSaving ? 'none' : 'auto'} className="flex-1 overflow-hidden">
        <RecordState query={barnsQuery} record={floor}>
          {(record) => <EditablePlan key={record.planImageUrl} floor={record} editor={editor} />}
        </RecordState>
      </View>
      <DiscardGuard enabled={hasChanges && !isSaving} />
    </Screen>
  );
}
