import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors } from '../../theme/index.js';
import LabeledField from '../ui/LabeledField.js';
import ListRow from '../ui/ListRow.js';
import OptionRow from '../ui/OptionRow.js';
import RowGroup from '../ui/RowGroup.js';

export default function TermsField({ value, onChange, error }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openDocument = (id) => navigation.navigate('LegalDocument', { id });
  return (
    <LabeledField error={error}>
      <RowGroup style={[styles.group, error && styles.invalidGroup]}>
        <ListRow
          icon="document-text-outline"
          title={t('account.terms')}
          onPress={() => openDocument('terms')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('account.privacy')}
          onPress={() => openDocument('privacy')}
        />
        <OptionRow
          role="checkbox"
          title={t('signIn.acceptTerms')}
          isSelected={value}
          onPress={() => onChange(!value)}
        />
      </RowGroup>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, borderColor: colors.border },
  invalidGroup: { borderColor: colors.danger },
});
