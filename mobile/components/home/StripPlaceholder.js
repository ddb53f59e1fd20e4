import Illustration from '../ui/Illustration.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';

/** Replaces one of Home's strips that has no cards to show. */
export default function StripPlaceholder({ illustration, ...rowProps }) {
  return (
    <RowGroup>
      <ListRow leading={<Illustration name={illustration} />} {...rowProps} />
    </RowGroup>
  );
}
