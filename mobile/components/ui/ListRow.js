import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Chevron from './Chevron.js';
import Column from './Column.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A row with an `icon` or a `leading` element. With `onPress`, `trailing` defaults to a chevron. */
export default function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  isDestructive,
  style,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'primaryText'} /> : leading}
      <Column gap="xxs" flex={1}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {Boolean(value) && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {isPressable && trailing === undefined ? <Chevron /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});
