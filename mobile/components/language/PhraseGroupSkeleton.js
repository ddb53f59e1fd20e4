import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import Skeleton from '../ui/Skeleton.js';

const TITLE_WIDTHS = ['52%', '38%', '60%', '44%', '56%'];

export default function PhraseGroupSkeleton({ style }) {
  return (
    <RowGroup style={style}>
      {TITLE_WIDTHS.map((width) => (
        <Row key={width} style={styles.row}>
          <Column flex={1}>
            <Skeleton width={width} />
            <Skeleton width="72%" height={12} />
          </Column>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="pill" />
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
