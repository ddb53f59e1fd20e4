import { StyleSheet } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { spacing } from '../../../theme/index.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import Column from '../../ui/Column.js';
import IconButton from '../../ui/IconButton.js';
import LabeledField from '../../ui/LabeledField.js';
import Row from '../../ui/Row.js';

/** Edits a short array in place, each item with `itemComponent`. `label` names one item. */
export default function ListField({
  label,
  hint,
  value: items,
  errors,
  onChange,
  itemComponent: ItemField,
  blankItem,
  ...itemProps
}) {
  const { t } = useLocale();
  const replaceItem = (index, newItem) =>
    onChange(items.map((item, otherIndex) => (otherIndex === index ? newItem : item)));
  const removeItem = (index) => onChange(items.filter((_item, otherIndex) => otherIndex !== index));

  return (
    <LabeledField hint={hint} error={errors?.message}>
      <Column>
        {items.map((item, index) => {
          const name = `${label} ${index + 1}`;
          return (
            <Card key={index}>
              <Row justify="space-between">
                <AppText variant="bodyStrong" style={styles.name}>
                  {name}
                </AppText>
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  size={20}
                  label={t('countryAdmin.removeItem', { name })}
                  onPress={() => removeItem(index)}
                  style={styles.removeButton}
                />
              </Row>
              <ItemField
                aria-label={name}
                value={item}
                errors={errors?.[index]}
                onChange={(newItem) => replaceItem(index, newItem)}
                {...itemProps}
              />
            </Card>
          );
        })}
        <Button
          isSmall
          variant="secondary"
          icon="add"
          label={label}
          aria-label={t('countryAdmin.addItem', { name: label })}
          onPress={() => onChange([...items, blankItem])}
        />
      </Column>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  removeButton: { margin: -spacing.sm },
});
