import { MAX_SEARCH_QUERY_LENGTH } from '@majung/common/schemas/primitives.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import AppTextInput from './AppTextInput.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

/** `background` is a color name: `background` on white, `surface` on teal or gray. */
export default function SearchField({
  value,
  onChangeText,
  placeholder,
  background = 'background',
  ...inputProps
}) {
  const { t } = useLocale();
  return (
    <Row style={[styles.field, { backgroundColor: colors[background] }]}>
      <Icon name="search" size={20} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="iconMuted"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.card, borderRadius: radii.pill },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
