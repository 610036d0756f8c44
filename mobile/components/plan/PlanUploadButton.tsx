import type { Floor } from '@fanstead/domain/schemas/barn';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useApi } from '@/hooks/useApi';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormatter } from '@/hooks/useFormatter';
import { usePlatform } from '@/hooks/usePlatform';
import { ApiError } from '@/services/apiError';
import { uploadPlan } from '@/services/barnsApi';

/** Lets the admin pick an image from the gallery and shows the progress of its upload. */
export function PlanUploadButton({ floor }: { floor: Floor }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { pickPlanImage } = usePlatform();
  const api = useApi();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [uploadedFraction, setUploadedFraction] = useState<number | null>(null);

  async function pickAndUploadImage(): Promise<void> {
    const result = await pickPlanImage().catch((error: Error) => {
      throw new ApiError('invalidImage', `the picked image cannot be converted: ${error.message}`);
    });
    if (result.status === 'denied') navigation.navigate('PhotoPermission');
    if (result.status !== 'picked') return;
    setUploadedFraction(0);
    await uploadPlan(api, floor.id, result.formPart, setUploadedFraction);
  }

  // A failure is shown as a toast, because the upload continues after the user has left the screen.
  const mutation = useMutation({
    mutationFn: pickAndUploadImage,
    onSettled: () => setUploadedFraction(null),
    meta: { invalidates: ['barns'] },
  });

  if (uploadedFraction !== null) {
    const label = t('plan.uploading', { progress: formatPercent(uploadedFraction * 100) });
    return (
      <View className="min-h-touch w-48 shrink justify-center gap-1">
        <AppText variant="label">{label}</AppText>
        <ProgressBar label={label} fraction={uploadedFraction} />
      </View>
    );
  }
  const buttonProps = {
    icon: 'image-outline',
    disabled: !isOnline || mutation.isPending,
    onPress: () => mutation.mutate(),
  } as const;
  if (floor.planImageUrl === null)
    return <Button {...buttonProps} compact label={t('plan.upload')} loading={mutation.isPending} />;
  return <IconButton {...buttonProps} label={t('plan.replaceImage')} />;
}
