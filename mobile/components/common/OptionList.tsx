import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { matchesSearch } from '@/utils/search';
import { AppText } from './AppText';
import type { Option, OptionValue } from './option';
import { SearchField } from './SearchField';

/** A list up to this length fits a small phone, so it gets no search field. */
const MAX_UNSEARCHABLE_COUNT = 6;

interface OptionListProps<T extends OptionValue> {
  options: readonly Option<T>[];
  renderOption: (option: Option<T>) => ReactElement;
  renderHeader?: (matchingOptions: Option<T>[]) => ReactElement | null;
}

export function OptionList<T extends OptionValue>({
  options,
  renderOption,
  renderHeader,
}: OptionListProps<T>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    matchesSearch(`${label} ${description}`, searchText),
  );
  return (
    <>
      {options.length > MAX_UNSEARCHABLE_COUNT && <SearchField value={searchText} onChange={setSearchText} />}
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListHeaderComponent={renderHeader?.(matchingOptions)}
        ListEmptyComponent={
          <AppText color="muted" centered className="py-6">
            {options.length === 0 ? t('picker.empty') : t('picker.noMatches')}
          </AppText>
        }
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0 }}
      />
    </>
  );
}
