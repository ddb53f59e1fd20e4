import { useCountryRecords } from '../../services/countryAdminService.js';
import ListSkeleton from '../ui/ListSkeleton.js';
import QueryState from '../ui/QueryState.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';

/** Loads a collection's records, of one country or of all, and renders `children(records)`. */
export default function RecordScrollView({ collection, countryCode, children }) {
  const query = useCountryRecords(collection, countryCode);
  return (
    <QueryState query={query} skeleton={<ListSkeleton thumbnailSize={44} thumbnailRadius="pill" />}>
      {(records) => (
        <ScreenScrollView onRefresh={query.refetch}>{children(records)}</ScreenScrollView>
      )}
    </QueryState>
  );
}
