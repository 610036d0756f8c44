import { HIGH_TEMP_THRESHOLD_C } from '@fanstead/domain/devices/reportedState';
import type { ProgramEvaluation } from '@fanstead/domain/schemas/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useFormatter } from '@/hooks/useFormatter';

interface EvaluationSummaryProps {
  evaluation: ProgramEvaluation;
  large?: boolean;
  /** Further lines below the reason. */
  notes?: string[];
}

/** Shows the input temperature, an arrow and the resulting speed, with the reason unless a rule set it. */
export function EvaluationSummary({ evaluation, large = false, notes = [] }: EvaluationSummaryProps): ReactElement {
  const { inputC, speedPct, reason } = evaluation;
  const { t } = useTranslation();
  const { formatTemperature, formatPercent } = useFormatter();
  const variant = large ? 'title' : 'strong';
  const isWarning = inputC === null || reason === 'stopDeferred';
  const temperature = formatTemperature(HIGH_TEMP_THRESHOLD_C);
  const lines = reason === 'rules' ? notes : [t(`programs.reasons.${reason}`, { temperature }), ...notes];
  return (
    <View
      accessible
      className={`gap-1 rounded-card px-3 ${large ? 'py-5' : 'py-2.5'} ${isWarning ? 'bg-warningSoft' : 'bg-accentSoft'}`}
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-3">
        <AppText variant={variant}>{inputC === null ? t('programs.noInput') : formatTemperature(inputC)}</AppText>
        <Icon name="arrow-forward" size={large ? 24 : 18} color={isWarning ? 'warning' : 'accentStrong'} />
        <AppText variant={variant}>{speedPct === 0 ? t('devices.off') : formatPercent(speedPct)}</AppText>
      </View>
      {lines.map((line) => (
        <AppText key={line} variant="small" centered>
          {line}
        </AppText>
      ))}
    </View>
  );
}
