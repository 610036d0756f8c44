import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChipRow } from '@/components/common/ChipRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useFanGroups } from '@/hooks/useFanGroups';

export function BarnGroupChips({ barnId }: { barnId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useFanGroups().data?.filter((group) => group.barnId === barnId) ?? [];
  if (groups.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('devices.segments.groups')} />
      <ChipRow>
        {groups.map(({ id, name }) => (
          <Button
            key={id}
            compact
            variant="outline"
            icon="fan"
            label={name}
            onPress={() => navigation.navigate('FanGroupDetail', { groupId: id })}
          />
        ))}
      </ChipRow>
    </>
  );
}
