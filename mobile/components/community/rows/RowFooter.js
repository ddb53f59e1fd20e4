import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';
import ListingCounts from '../ListingCounts.js';
import RowCaption from './RowCaption.js';

export default function RowFooter({ listing, text }) {
  return (
    <Row>
      <Column flex={1}>
        <RowCaption text={text} />
      </Column>
      <ListingCounts listing={listing} />
    </Row>
  );
}
