import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Spinner } from '@/components/ui';
import { useErrorText } from '@/hooks';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows what a query brought, or else its progress, or its failure with Retry. */
export function Fetched<Data>({ query: { data, error, isFetching, refetch }, children }: Props<Data>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (data !== undefined) return children(data);
  if (!error || isFetching) return <Spinner />;
  return (
    <Notice icon="cloud-offline-outline" title={errorText(error)}>
      <Button compact label={t('common.retry')} onPress={() => void refetch()} />
    </Notice>
  );
}
