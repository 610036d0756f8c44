import { roleSchema, type Role } from '@fanstead/domain/schemas/common';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/common/Field';
import { OptionRow } from '@/components/common/OptionRow';

export function RoleField(): ReactElement {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<Role>('role');
  return (
    <Field label={t('members.role')}>
      <View role="radiogroup">
        {roleSchema.options.map((role) => (
          <OptionRow
            key={role}
            role="radio"
            label={t(`roles.${role}`)}
            description={t(`roles.descriptions.${role}`)}
            checked={role === value}
            onPress={() => void setValue(role)}
          />
        ))}
      </View>
    </Field>
  );
}
