import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { PickerDialog } from '@/components/common/PickerDialog';
import { Logo } from '@/components/illustrations/Logo';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/i18n/languages';

export function SignInHeader(): ReactElement {
  const { t } = useTranslation();
  const { language, changeLanguage } = useSettings();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <View className="flex-row items-center gap-2 px-gutter py-2">
      <Logo size={32} />
      <AppText variant="heading" numberOfLines={1} className="flex-1">
        {t('signIn.appName')}
      </AppText>
      <Chip
        label={LANGUAGE_NAMES[language]}
        accessibilityLabel={`${t('signIn.language')}: ${LANGUAGE_NAMES[language]}`}
        trailingIcon="globe-outline"
        selected={false}
        onPress={() => setIsChoosingLanguage(true)}
      />
      <PickerDialog
        visible={isChoosingLanguage}
        title={t('signIn.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={changeLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </View>
  );
}
