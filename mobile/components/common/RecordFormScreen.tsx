import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { RecordState } from './RecordState';
import { Screen } from './Screen';

interface RecordFormScreenProps<T> {
  title: string;
  query: UseQueryResult<T[]>;
  /** Absent for a new record. */
  recordId: string | undefined;
  children: (record?: T) => ReactNode;
}

/** Renders a form at once for a new record, and for an existing one when it is loaded. */
export function RecordFormScreen<T extends { id: string }>(props: RecordFormScreenProps<T>): ReactElement {
  const { title, query, recordId, children } = props;
  return (
    <Screen live title={title}>
      {recordId === undefined ? (
        children()
      ) : (
        <RecordState query={query} record={query.data?.find(({ id }) => id === recordId)}>
          {children}
        </RecordState>
      )}
    </Screen>
  );
}
