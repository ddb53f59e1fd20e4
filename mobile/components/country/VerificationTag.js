import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import Sheet from '../../modals/Sheet.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Icon from '../ui/Icon.js';
import ListRow from '../ui/ListRow.js';
import Tag from '../ui/Tag.js';
import Touchable from '../ui/Touchable.js';

const ICON_BY_STATUS = {
  disputed: 'git-compare-outline',
  unconfirmed: 'help-circle-outline',
};

/**
 * A tag for a disputed or unconfirmed fact, and only an icon for a sourced one. Both open the source
 * and date. With `isStatic`, as inside a button, the tag opens nothing and the icon is omitted.
 */
export default function VerificationTag({ verification: { status, date, source }, isStatic }) {
  const { t, formatDate } = useLocale();
  const sheet = useDisclosure();
  const isSourced = status === 'sourced';
  const label = t(isSourced ? 'verification.sourceTitle' : `verification.${status}.label`);
  const tag = !isSourced && (
    <Tag tone="warning" icon={ICON_BY_STATUS[status]} label={label} style={styles.tag} />
  );
  if (isStatic) return tag;

  return (
    <>
      <Touchable aria-label={label} hitSlop={spacing.card} onPress={sheet.open}>
        {tag || <Icon name="information-circle-outline" size={16} color="iconMuted" />}
      </Touchable>
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          <AppText color="textSecondary">{t(`verification.${status}.description`)}</AppText>
          {Boolean(source) && (
            <View>
              <ListRow icon="link-outline" title={t('verification.source')} subtitle={source} />
              {Boolean(date) && (
                <ListRow
                  icon="calendar-outline"
                  title={t('verification.date')}
                  subtitle={formatDate(date)}
                />
              )}
            </View>
          )}
          <Button variant="secondary" label={t('common.close')} onPress={sheet.close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start' },
});
