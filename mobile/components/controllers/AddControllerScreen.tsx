import type { Controller, ControllerCredential } from '@fanstead/domain/schemas/controller';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Spinner } from '@/components/common/Spinner';
import { StepIndicator } from '@/components/common/StepIndicator';
import { ControllerIllustration } from '@/components/illustrations/ControllerIllustration';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { ConnectionState } from './ConnectionState';
import { ControllerSettings } from './ControllerSettings';
import { ControllerTypeStep } from './ControllerTypeStep';
import { DiscoveryLink } from './DiscoveryLink';
import { useControllers } from './useControllers';

const STEPS = ['type', 'settings', 'connection'] as const;

function SettingsStep({ credential, onNext }: { credential: ControllerCredential; onNext: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <ControllerSettings controller={credential} password={credential.password} />
      <Button label={t('common.next')} onPress={onNext} className="mt-auto" />
    </ScrollContent>
  );
}

function ConnectionStep({ controller }: { controller: Controller }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <View className="items-center gap-3 py-2">
        <ControllerIllustration />
        {!controller.connected && (
          <View className="flex-row items-center gap-2">
            <Spinner />
            <AppText className="shrink">{t('controllers.waiting', { name: controller.name })}</AppText>
          </View>
        )}
      </View>
      <ConnectionState controller={controller} />
      <View className="mt-auto gap-3">
        <DiscoveryLink controller={controller} />
        <Button
          variant="cancel"
          label={controller.connected ? t('common.done') : t('controllers.finishLater')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </ScrollContent>
  );
}

export function AddControllerScreen(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<(typeof STEPS)[number]>('type');
  // The password is held only here, never in the persisted query cache.
  const [credential, setCredential] = useState<ControllerCredential | null>(null);
  const liveController = useControllers().data?.find(({ id }) => id === credential?.id);
  const openPreviousStep = step === 'connection' ? () => setStep('settings') : undefined;
  useHardwareBack(openPreviousStep);

  function showSettings(createdCredential: ControllerCredential): void {
    setCredential(createdCredential);
    setStep('settings');
  }

  return (
    <Screen live title={t('controllers.add')} onBack={openPreviousStep}>
      <View className="px-gutter pb-2">
        <StepIndicator
          labels={STEPS.map((name) => t(`controllers.steps.${name}`))}
          currentIndex={STEPS.indexOf(step)}
        />
      </View>
      {credential === null && <ControllerTypeStep onCreated={showSettings} />}
      {credential && step === 'settings' && (
        <SettingsStep credential={credential} onNext={() => setStep('connection')} />
      )}
      {credential && step === 'connection' && <ConnectionStep controller={liveController ?? credential} />}
    </Screen>
  );
}
