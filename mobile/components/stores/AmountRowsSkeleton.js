import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';

const LABEL_WIDTHS = ['46%', '58%', '30%'];

export default function AmountRowsSkeleton() {
  return LABEL_WIDTHS.map((labelWidth) => (
    <Row key={labelWidth} justify="space-between">
      <Skeleton width={labelWidth} height={16} />
      <Skeleton width={60} height={16} />
    </Row>
  ));
}
