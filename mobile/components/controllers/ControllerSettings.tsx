import type { Controller } from '@fanstead/domain/schemas/controller';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { usePlatform } from '@/hooks/usePlatform';
import { showToast } from '@/services/toast';
import { getVendorSettings, SETTINGS_LOCATIONS, type VendorSetting } from './vendorSettings';

const ROW_CLASS_NAME = 'min-h-touch flex-row items-center gap-3 border-t border-divider py-2';

function TextSetting({ label, value }: { label: string; value: string | null }): ReactElement {
  const { t } = useTranslation();
  const { copyText } = usePlatform();

  async function copyValue(text: string): Promise<void> {
    await copyText(text);
    showToast('success', t('controllers.copied', { label }));
  }

  return (
    <View className={ROW_CLASS_NAME}>
      <View className="flex-1">
        <AppText variant="small" color="muted">
          {label}
        </AppText>
        <AppText selectable variant={value === null ? 'small' : 'strong'}>
          {value ?? t('controllers.passwordHidden')}
        </AppText>
      </View>
      {value !== null && (
        <IconButton
          icon="copy-outline"
          label={t('controllers.copy', { label })}
          onPress={() => void copyValue(value)}
        />
      )}
    </View>
  );
}

function SettingRow({ setting }: { setting: VendorSetting }): ReactElement {
  const { t } = useTranslation();
  if (setting.kind === 'text') return <TextSetting label={setting.label} value={setting.value} />;
  return (
    <View accessible className={ROW_CLASS_NAME}>
      <AppText variant="small" color="muted" className="flex-1">
        {setting.label}
      </AppText>
      {setting.kind === 'choice' ? (
        <AppText variant="strong">{setting.value}</AppText>
      ) : (
        <Badge label={t('controllers.enabled')} tone="success" icon="checkbox" />
      )}
    </View>
  );
}

/** Shows what to enter in the controller. `password` is known only directly after it was generated. */
export function ControllerSettings({
  controller,
  password,
}: {
  controller: Controller;
  password: string | null;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="small" color="muted">
        {t(`controllers.protocols.${controller.protocol}.instructions`)}
      </AppText>
      <Card padded={false} className="px-4">
        <AppText role="heading" variant="strong" className="py-3">
          {SETTINGS_LOCATIONS[controller.protocol]}
        </AppText>
        {getVendorSettings(controller, password).map((setting) => (
          <SettingRow key={setting.label} setting={setting} />
        ))}
      </Card>
      {password !== null && <Notice tone="warning" icon="key" message={t('controllers.passwordShownOnce')} />}
    </>
  );
}
