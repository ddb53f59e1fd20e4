import { StyleSheet } from 'react-native';
import Card from '../ui/Card.js';
import ListSkeleton from '../ui/ListSkeleton.js';

export default function RowGroupSkeleton({ rowCount }) {
  return (
    <Card>
      <ListSkeleton
        rowCount={rowCount}
        thumbnailSize={38}
        thumbnailRadius="pill"
        style={styles.rows}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { padding: 0 } });
