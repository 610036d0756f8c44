import { MAX_RULE_COUNT } from '@fanstead/domain/schemas/program';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormNumberField } from '@/components/common/formFields';
import { IconButton } from '@/components/common/IconButton';
import { useFormatter } from '@/hooks/useFormatter';
import { BLANK_RULE, type RuleValues } from './formValues';

/** One row per rule. Its two labels and values read as a sentence. */
export function RuleFields({ name }: { name: 'rules' | 'outsideScheduleRules' }): ReactElement {
  const { t } = useTranslation();
  const { tempUnitLabel } = useFormatter();
  const [{ value: rules }, , { setValue }] = useField<RuleValues[]>(name);
  return (
    <>
      {rules.map((_rule, index) => (
        <View key={index} className="flex-row gap-2">
          <View className="flex-1">
            <FormNumberField
              name={`${name}.${index}.thresholdC`}
              label={t('programEditor.ruleCondition')}
              accessibilityLabel={t('programEditor.ruleTemperature', { number: index + 1 })}
              unit={tempUnitLabel}
              signed
            />
          </View>
          <View className="flex-1">
            <FormNumberField
              name={`${name}.${index}.speedPct`}
              label={t('programEditor.ruleAction')}
              accessibilityLabel={t('programEditor.ruleSpeed', { number: index + 1 })}
              unit={t('deviceMetrics.percentUnit')}
              integer
            />
          </View>
          <View className="pt-7">
            <IconButton
              icon="trash-outline"
              label={t('programEditor.removeRule', { number: index + 1 })}
              background="page"
              disabled={rules.length === 1}
              onPress={() => void setValue(rules.filter((_other, otherIndex) => otherIndex !== index))}
            />
          </View>
        </View>
      ))}
      {rules.length < MAX_RULE_COUNT && (
        <Button
          compact
          variant="outline"
          icon="add"
          label={t('programEditor.addRule')}
          onPress={() => void setValue([...rules, BLANK_RULE])}
        />
      )}
    </>
  );
}
