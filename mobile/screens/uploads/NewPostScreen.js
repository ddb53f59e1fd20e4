import { isConnectionAllowed } from '@majung/common/rules/uploadQueue.js';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import FormField from '../../components/form/FormField.js';
import DraftFilesField from '../../components/newPost/DraftFilesField.js';
import PlaceRow from '../../components/newPost/PlaceRow.js';
import PostTextFields from '../../components/newPost/PostTextFields.js';
import RevealDateRow from '../../components/newPost/RevealDateRow.js';
import WifiOnlyRow from '../../components/newPost/WifiOnlyRow.js';
import Button from '../../components/ui/Button.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useConnectionType } from '../../hooks/useConnection.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePostDraftForm } from '../../hooks/usePostDraftForm.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useHasDraft } from '../../services/uploadQueueService.js';
import { useAccountId } from '../../state/storeHooks.js';

function getSubmitLabelKey(wifiOnly, connectionType) {
  if (isConnectionAllowed({ wifiOnly }, connectionType)) return 'newPost.submit';
  return wifiOnly ? 'newPost.submitOnWifi' : 'newPost.submitWhenOnline';
}

function DraftEditor({ navigation }) {
  const { t } = useLocale();
  const connectionType = useConnectionType();
  const hasDraft = useHasDraft();
  const discardSheet = useDisclosure();
  const [isImporting, setIsImporting] = useState(false);
  // `popTo` returns to My uploads where that is open, and otherwise replaces this screen with it.
  const { form, discardDraft } = usePostDraftForm({
    onQueued: () => navigation.popTo('MyUploads'),
  });
  const { control } = form;
  const wifiOnly = useWatch({ control, name: 'wifiOnly' });
  const scrollViewRef = useRef(null);

  /** On a small phone, the field with the error can be off the screen. */
  async function handleSubmitPress() {
    await form.submitForm();
    const isInvalid = (name) => form.getFieldState(name).invalid;
    if (isInvalid('files') || isInvalid('caption')) scrollViewRef.current.scrollTo({ y: 0 });
    else if (isInvalid('placeName')) scrollViewRef.current.scrollToEnd();
  }

  return (
    <Screen
      title={t('newPost.title')}
      headerActions={
        hasDraft && (
          <HeaderButton
            icon="trash-outline"
            size={22}
            label={t('newPost.discard')}
            disabled={isImporting}
            onPress={discardSheet.open}
          />
        )
      }
      footer={
        <Button
          label={t(getSubmitLabelKey(wifiOnly, connectionType))}
          disabled={isImporting}
          onPress={handleSubmitPress}
        />
      }
    >
      <ScreenScrollView ref={scrollViewRef}>
        <FormField
          component={DraftFilesField}
          control={control}
          name="files"
          isBusy={isImporting}
          onBusyChange={setIsImporting}
        />
        <PostTextFields control={control} />
        <RowGroup>
          <PlaceRow control={control} />
          <RevealDateRow control={control} />
          <FormField component={WifiOnlyRow} control={control} name="wifiOnly" />
        </RowGroup>
      </ScreenScrollView>
      {discardSheet.isOpen && (
        <ConfirmationSheet
          title={t('newPost.discardTitle')}
          message={t('newPost.discardMessage')}
          confirmLabel={t('common.delete')}
          cancelLabel={t('discard.cancel')}
          isDestructive
          onConfirm={discardDraft}
          onClose={discardSheet.close}
        />
      )}
    </Screen>
  );
}

export default function NewPostScreen({ navigation }) {
  const { t } = useLocale();
  const accountId = useAccountId();
  if (accountId) return <DraftEditor key={accountId} navigation={navigation} />;
  return (
    <Screen title={t('newPost.title')}>
      <SignInGate illustration="camera-with-flash" reason={t('newPost.guestReason')} />
    </Screen>
  );
}
