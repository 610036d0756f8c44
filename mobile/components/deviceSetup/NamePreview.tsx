import { groupByKey } from '@fanstead/domain/collections';
import type { DeviceRequest } from '@fanstead/domain/schemas/deviceSetup';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Field } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { TYPE_ICONS } from '@/components/devices/deviceAppearance';

const LEADING_ROW_COUNT = 2;

function renderRow({ type, name, hardwareId }: DeviceRequest): ReactElement {
  return (
    <View key={hardwareId} accessible className="flex-row flex-wrap items-center gap-x-2">
      <Icon name={TYPE_ICONS[type]} size={16} color="accentStrong" />
      <AppText variant="label" className="grow">
        {name}
      </AppText>
      <AppText variant="small" color="muted">
        {hardwareId}
      </AppText>
    </View>
  );
}

/** Shows the names that the first devices and the last device of each type will get. */
export function NamePreview({ requests }: { requests: DeviceRequest[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('deviceSetup.preview')}>
      <View className="gap-2 rounded-card bg-surface p-4">
        {[...groupByKey(requests, ({ type }) => type)].map(([type, group]) => (
          <Fragment key={type}>
            {group.slice(0, LEADING_ROW_COUNT).map(renderRow)}
            {group.length > LEADING_ROW_COUNT + 1 && <Icon name="ellipsis-vertical" size={16} color="muted" />}
            {group.slice(LEADING_ROW_COUNT).slice(-1).map(renderRow)}
          </Fragment>
        ))}
      </View>
    </Field>
  );
}
