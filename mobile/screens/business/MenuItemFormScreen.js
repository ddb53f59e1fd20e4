import { createMenuItemFormSchema } from '@majung/common/schemas/businessSchemas.js';
import Big from 'big.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import ListedRecordGate from '../../components/business/form/ListedRecordGate.js';
import ManagedBusinessGate from '../../components/business/ManagedBusinessGate.js';
import EditorScreen from '../../components/form/EditorScreen.js';
import FormField from '../../components/form/FormField.js';
import FormTextField from '../../components/form/FormTextField.js';
import SinglePhotoField from '../../components/media/SinglePhotoField.js';
import ChipGroup from '../../components/ui/ChipGroup.js';
import Column from '../../components/ui/Column.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMenuItemDeletion, useMenuItemSave } from '../../services/businessService.js';
import { useMenuItems } from '../../services/storeService.js';

const NEW_MENU_ITEM = { name: '', localName: '', price: '', section: '', description: '' };

function MenuSectionField({ control, sections }) {
  const { t } = useLocale();
  const { value, onChange } = useController({ control, name: 'section' }).field;
  return (
    <Column>
      <FormTextField
        control={control}
        name="section"
        label={t('menuEditor.section')}
        placeholder={t('menuEditor.sectionPlaceholder')}
      />
      {sections.length > 0 && (
        <ChipGroup
          isScrollable
          options={sections.map((section) => ({ value: section, label: section }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}

function MenuItemForm({ business, menuItem = NEW_MENU_ITEM, sections, title }) {
  const { t } = useLocale();
  const [clientId] = useState(randomUUID);
  const [isUploading, setIsUploading] = useState(false);
  const { id, name, price, photo } = menuItem;
  const save = useMenuItemSave({ businessId: business.id, id });
  const deletion = useMenuItemDeletion(id);

  return (
    <EditorScreen
      title={title}
      schema={createMenuItemFormSchema(business).omit({ available: true })}
      defaultValues={{
        ...menuItem,
        price: price && new Big(price).toFixed(),
        photoId: photo?.id ?? null,
      }}
      isBusy={isUploading}
      deletion={
        id && {
          title: t('menuEditor.deleteTitle', { name }),
          message: t('menuEditor.deleteMessage'),
          onConfirm: deletion.mutateAsync,
        }
      }
      onSave={(values) => save.mutateAsync({ ...values, clientId })}
    >
      {(control) => (
        <>
          <FormField
            component={SinglePhotoField}
            control={control}
            name="photoId"
            label={t('menuEditor.photo')}
            onBusyChange={setIsUploading}
          />
          <FormTextField control={control} name="name" label={t('menuEditor.name')} />
          <FormTextField
            control={control}
            name="localName"
            label={t('menuEditor.localName')}
            hint={t('menuEditor.localNameHint')}
            placeholder={t('businessForm.optional')}
          />
          <FormTextField
            control={control}
            name="price"
            label={t('menuEditor.price')}
            suffix={business.currency}
            inputMode="decimal"
          />
          <MenuSectionField control={control} sections={sections} />
          <FormTextField
            control={control}
            name="description"
            label={t('menuEditor.description')}
            placeholder={t('businessForm.optional')}
            multiline
          />
        </>
      )}
    </EditorScreen>
  );
}

export default function MenuItemFormScreen({ route }) {
  const { t } = useLocale();
  const { id, menuItemId } = route.params;
  const query = useMenuItems(id);
  const sections = [...new Set(query.data?.map(({ section }) => section))].filter(Boolean);
  const title = t(menuItemId ? 'menuEditor.edit' : 'menuEditor.add');

  return (
    <ManagedBusinessGate id={id} title={title}>
      {(business) => (
        <ListedRecordGate key={menuItemId} query={query} id={menuItemId} title={title}>
          {(menuItem) => (
            <MenuItemForm
              business={business}
              menuItem={menuItem}
              sections={sections}
              title={title}
            />
          )}
        </ListedRecordGate>
      )}
    </ManagedBusinessGate>
  );
}
