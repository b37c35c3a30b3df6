import type { UseQueryResult } from '@tanstack/react-query';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/screen';
import { EmptyState, Loading } from '@/ui/states';

/** Stands in for photos that are still being read, could not be read, or were read and are not there. */
export function NotRead({ query }: { query: UseQueryResult }) {
  if (query.isError)
    return (
      <EmptyState
        icon="alert-outline"
        title="Your photos did not open"
        message="This phone could not read them."
      >
        <Button label="Retry" onPress={() => query.refetch()} />
      </EmptyState>
    );
  if (query.isFetching) return <Loading label="Opening your photos" />;
  return (
    <EmptyState
      icon="image-off-outline"
      title="Photo not found"
      message="It may have been deleted on another phone."
    >
      <Button label="Go back" onPress={goBack} />
    </EmptyState>
  );
}
