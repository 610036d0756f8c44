import { getDefaultThiThreshold, getThiBands } from '@fanstead/domain/climate/thi';
import { HIGH_TEMP_THRESHOLD_C } from '@fanstead/domain/devices/reportedState';
import { createAlarmThresholdsSchema } from '@fanstead/domain/schemas/alarm';
import type { Barn, BarnUpdate, Species } from '@fanstead/domain/schemas/barn';
import { convertFromCelsius, convertToCelsius } from '@fanstead/domain/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThiBadge } from '@/components/barns/ThiBadge';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FormNumberField } from '@/components/common/formFields';
import { Notice } from '@/components/common/Notice';
import { RecordForm } from '@/components/common/RecordForm';
import { RecordState } from '@/components/common/RecordState';
import { Screen } from '@/components/common/Screen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useBarns } from '@/hooks/useBarns';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { updateBarn } from '@/services/barnsApi';

function ThiLevelTable({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Card className="gap-2">
      <AppText variant="small">{t('alarms.settings.thiExplanation')}</AppText>
      {getThiBands(species).map(({ level, minThi }) => (
        <View key={level} accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <ThiBadge level={level} />
          </View>
          <AppText variant="label">{t('alarms.settings.thiFrom', { thi: formatNumber(minThi, 1) })}</AppText>
        </View>
      ))}
    </Card>
  );
}

function ThresholdForm({ barn }: { barn: Barn }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { tempUnit, tempUnitLabel, formatNumber, formatTemperature } = useFormatter();
  const saveMutation = useApiMutation(['barns'], (api, update: BarnUpdate) => updateBarn(api, barn.id, update));
  const defaultThi = formatNumber(getDefaultThiThreshold(barn.species), 1);
  const form = useSchemaForm({
    // The temperature field holds the user's unit. It has the request's name, so that it shows the schema's issue.
    initialValues: {
      thiThreshold: barn.thiThreshold,
      lowTempThresholdC: barn.lowTempThresholdC === null ? null : convertFromCelsius(barn.lowTempThresholdC, tempUnit),
    },
    schema: createAlarmThresholdsSchema(barn.species),
    toRequest: ({ thiThreshold, lowTempThresholdC: lowTemp }) => ({
      thiThreshold,
      lowTempThresholdC: lowTemp === null ? null : convertToCelsius(lowTemp, tempUnit),
    }),
    onSubmit: (update) => saveMutation.mutateAsync(update, { onSuccess: closeScreen }),
  });
  return (
    <RecordForm form={form}>
      <FormNumberField
        name="thiThreshold"
        label={t('alarms.settings.thiThreshold')}
        unit={t('deviceMetrics.thi')}
        placeholder={defaultThi}
        hint={t('alarms.settings.thiThresholdHint', { thi: defaultThi })}
      />
      <ThiLevelTable species={barn.species} />
      <FormNumberField
        signed
        name="lowTempThresholdC"
        label={t('alarms.settings.lowTempThreshold')}
        unit={tempUnitLabel}
        hint={t('alarms.settings.lowTempThresholdHint')}
      />
      <Notice message={t('alarms.settings.highTempNotice', { temp: formatTemperature(HIGH_TEMP_THRESHOLD_C) })} />
    </RecordForm>
  );
}

export function BarnAlarmSettingsScreen({ route }: ScreenProps<'BarnAlarmSettings'>): ReactElement {
  const { t } = useTranslation();
  const barnsQuery = useBarns();
  const barn = barnsQuery.data?.find(({ id }) => id === route.params.barnId);
  return (
    <Screen live title={t('barns.alarmThresholds')} subtitle={barn?.name}>
      <RecordState query={barnsQuery} record={barn}>
        {(loadedBarn) => <ThresholdForm barn={loadedBarn} />}
      </RecordState>
    </Screen>
  );
}
