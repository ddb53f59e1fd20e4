import FormSkeleton from '../../form/FormSkeleton.js';
import ErrorState from '../../ui/ErrorState.js';
import QueryState from '../../ui/QueryState.js';
import Screen from '../../ui/Screen.js';

/**
 * Renders `children(record)`, a whole Screen, for the item `id` of the list `query`. Without `id`,
 * the record is undefined, as for a form that creates one.
 */
export default function ListedRecordGate({ query, id, title, children }) {
  const record = query.data?.find((item) => item.id === id);
  if (!id || record) return children(record);
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => <ErrorState error={{ code: 'NOT_FOUND' }} />}
      </QueryState>
    </Screen>
  );
}
