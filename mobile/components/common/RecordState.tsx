import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResultsIllustration } from '@/components/illustrations/NoResultsIllustration';
import { DetailSkeleton } from '@/skeletons/DetailSkeleton';
import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';

interface RecordStateProps<T> {
  query: UseQueryResult<unknown>;
  /** The record within the data of `query`; undefined when that does not contain it. */
  record: T | undefined;
  children: (record: T) => ReactNode;
}

/** Renders one record of a list query, the state of that query, or the message that the record was deleted. */
export function RecordState<T>({ query, record, children }: RecordStateProps<T>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState query={query} skeleton={<DetailSkeleton />}>
      {() =>
        record ? children(record) : <EmptyState illustration={NoResultsIllustration} message={t('errors.notFound')} />
      }
    </QueryState>
  );
}
