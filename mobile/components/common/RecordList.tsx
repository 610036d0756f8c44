import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { sizes } from '@/theme/tokens';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingTop: 8, paddingBottom: 24 };
const ADD_BUTTON_CLEARANCE_STYLE = { paddingBottom: 96 };

/** In screen heights. Mounted rows follow live state, so fewer stay mounted than FlatList's default of 21. */
const WINDOW_SIZE = 7;

interface RecordListProps<T> {
  records: readonly T[];
  renderRecord: (record: T) => ReactNode;
  /** Defaults to the record's `id`. */
  getKey?: (record: T) => string;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** Lets the last record scroll clear of an `AddButton`. */
  hasAddButton?: boolean;
}

export function RecordList<T>(props: RecordListProps<T>): ReactElement {
  const { records, renderRecord, getKey, onRefresh, onEndReached, header, footer, empty, hasAddButton } = props;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      data={records}
      keyExtractor={getKey}
      renderItem={({ item }) => <View className="pb-3">{renderRecord(item)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3">{footer}</View> : null}
      ListEmptyComponent={<View className="grow">{empty}</View>}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[CONTENT_STYLE, hasAddButton && ADD_BUTTON_CLEARANCE_STYLE]}
    />
  );
}
