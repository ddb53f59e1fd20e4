import { PHRASE_LANGUAGES } from '@majung/common/rules/language/languages.js';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLanguageOptions } from '../../hooks/useLanguageOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import OptionSheet from '../../modals/OptionSheet.js';
import { sizes, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Flag from '../ui/Flag.js';
import Icon from '../ui/Icon.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

function LanguageButton({ title, value, onSelect }) {
  const sheet = useDisclosure();
  const options = useLanguageOptions(PHRASE_LANGUAGES);
  const { label, countryCode } = options.find((option) => option.value === value);
  return (
    <>
      <Touchable aria-label={`${title}, ${label}`} onPress={sheet.open} style={styles.button}>
        <Flag countryCode={countryCode} />
        <AppText
          variant="subheading"
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </AppText>
        <Icon name="chevron-down" size={14} color="text" />
      </Touchable>
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

/** Choosing the other side's language swaps the two. */
export default function LanguagePairBar({ pair, onChange, onSwap }) {
  const { t } = useLocale();

  function handleSelect(side, language) {
    const newPair = { ...pair, [side]: language };
    if (newPair.sourceLang === newPair.targetLang) onSwap();
    else onChange(newPair);
  }

  const renderSide = (side) => (
    <LanguageButton
      title={t(`translator.${side}`)}
      value={pair[side]}
      onSelect={(language) => handleSelect(side, language)}
    />
  );

  return (
    <Row gap="none" style={styles.bar}>
      {renderSide('sourceLang')}
      <IconButton icon="swap-horizontal" label={t('translator.swap')} onPress={onSwap} />
      {renderSide('targetLang')}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
