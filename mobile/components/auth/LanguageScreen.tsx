import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/FormScreen';
import { LanguageIllustration } from '@/components/illustrations/LanguageIllustration';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { FormIntroduction } from './FormIntroduction';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { changeLanguage } = useSettings();
  return (
    <FormScreen>
      <View className="grow justify-center gap-8">
        <FormIntroduction
          illustration={LanguageIllustration}
          title={t('firstRun.title')}
          message={t('firstRun.message')}
        />
        <View className="gap-3">
          {LANGUAGE_OPTIONS.map(({ value, label }) => (
            <Button key={value} label={label} onPress={() => void changeLanguage(value)} />
          ))}
        </View>
      </View>
    </FormScreen>
  );
}
