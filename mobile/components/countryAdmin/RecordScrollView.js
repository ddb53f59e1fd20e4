import { useCountryRecords } from '../../services/countryAdminService.js';
import RowGroupSkeleton from '../admin/RowGroupSkeleton.js';
import QueryState from '../ui/QueryState.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';

/** Loads a collection's records, of one country or of all, and renders `children(records)`. */
export default function RecordScrollView({ collection, countryCode, children }) {
  const query = useCountryRecords(collection, countryCode);
  return (
    <QueryState
      query={query}
      skeleton={
        <ScreenScrollView>
          <RowGroupSkeleton rowCount={6} />
        </ScreenScrollView>
      }
    >
      {(records) => (
        <ScreenScrollView onRefresh={query.refetch}>{children(records)}</ScreenScrollView>
      )}
    </QueryState>
  );
}
