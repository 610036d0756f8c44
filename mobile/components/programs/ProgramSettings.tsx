import { getFailSafeSpeedPct } from '@fanstead/domain/programs/rules';
import type { Program, Rule } from '@fanstead/domain/schemas/program';
import { MINUTE_MS } from '@fanstead/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconRow } from '@/components/common/IconRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { describeSchedule } from './describeSchedule';

function RuleList({ label, rules }: { label: string; rules: Rule[] }): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature, formatPercent } = useFormatter();
  return (
    <>
      <SectionLabel label={label} />
      <Card className="gap-3">
        {rules.map(({ thresholdC, speedPct }) => (
          <View key={thresholdC} accessible className="gap-1">
            <View className="flex-row justify-between gap-3">
              <AppText className="shrink">
                {t('programs.fromTemperature', { temperature: formatTemperature(thresholdC) })}
              </AppText>
              <AppText variant="strong">{formatPercent(speedPct)}</AppText>
            </View>
            <View className="h-1.5 flex-row rounded-full bg-surface">
              <View className="rounded-full bg-accent" style={{ width: `${speedPct}%` }} />
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

/** The rules and options of `program`, read-only. */
export function ProgramSettings({ program }: { program: Program }): ReactElement {
  const { rules, outsideScheduleRules, schedule, sprinkler, minimumVentilation, hysteresisC } = program;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDuration, formatPercent, formatTemperature, formatTemperatureDifference } = formatter;
  const failSafeSpeedPct = getFailSafeSpeedPct(rules, program.failSafeSpeedPct);
  return (
    <>
      <RuleList label={t('programs.rules')} rules={rules} />
      {outsideScheduleRules && <RuleList label={t('programs.outsideRules')} rules={outsideScheduleRules} />}
      <View>
        {schedule && (
          <IconRow
            icon="calendar-outline"
            label={t('programs.schedule')}
            value={describeSchedule(schedule, t, formatter)}
          />
        )}
        {sprinkler && (
          <IconRow
            icon="water-outline"
            label={t('deviceTypes.sprinkler')}
            value={t('programs.sprinklerSummary', {
              temperature: formatTemperature(sprinkler.aboveC),
              run: formatDuration(sprinkler.runMin * MINUTE_MS),
              cooldown: formatDuration(sprinkler.cooldownMin * MINUTE_MS),
            })}
          />
        )}
        {minimumVentilation && (
          <IconRow
            icon="timer-outline"
            label={t('programs.minimumVentilation')}
            value={t('programs.ventilationSummary', {
              speed: formatPercent(minimumVentilation.speedPct),
              run: formatDuration(minimumVentilation.runMin * MINUTE_MS),
              interval: formatDuration(minimumVentilation.intervalMin * MINUTE_MS),
            })}
          />
        )}
        {!!hysteresisC && (
          <IconRow
            icon="swap-vertical-outline"
            label={t('programs.hysteresis')}
            value={formatTemperatureDifference(hysteresisC)}
          />
        )}
        <IconRow
          icon="shield-checkmark-outline"
          label={t('programs.failSafe')}
          value={failSafeSpeedPct === 0 ? t('programs.minimumVentilation') : formatPercent(failSafeSpeedPct)}
        />
      </View>
    </>
  );
}
