import { formatPassportName } from '@majung/common/rules/passport.js';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import {
  useConfirmationImage,
  useConfirmationImport,
} from '../../services/confirmationImageService.js';
import { useVault } from '../../state/vaultStore.js';
import { showErrorToast } from '../../utils/toasts.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import EmptyState from '../ui/EmptyState.js';
import Notice from '../ui/Notice.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import Skeleton from '../ui/Skeleton.js';
import Tag from '../ui/Tag.js';

function ConfirmationImage({ imagePath }) {
  const { t } = useLocale();
  const { data: uri, isError } = useConfirmationImage(imagePath);
  const [aspectRatio, setAspectRatio] = useState(1);
  if (isError) return <Notice tone="danger" message={t('filing.imageUnreadable')} />;
  if (!uri) return <Skeleton height={280} radius="card" />;
  return (
    <Image
      accessible
      accessibilityLabel={t('filing.imageLabel')}
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      style={{ aspectRatio }}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}

/** The filed form of one `traveler`: its QR image, or the way to add one. */
export default function FilingConfirmation({ traveler, trip }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const { updateDeclaration } = useVault();
  const { passport, declarationKey, filingState, filedArrivalDate, imagePath } = traveler;
  const imageImport = useConfirmationImport(declarationKey, trip.arrivalDate);
  const undoSheet = useDisclosure();
  const importAction = {
    icon: 'image-outline',
    isLoading: imageImport.isPending,
    onPress: imageImport.importImage,
  };

  function handleUpdated() {
    updateDeclaration(declarationKey, { filedArrivalDate: trip.arrivalDate }).catch(showErrorToast);
  }

  async function handleUndo() {
    await updateDeclaration(declarationKey, { filedArrivalDate: null, imagePath: null });
    navigation.goBack();
  }

  return (
    <>
      {filingState === 'outdated' && (
        <Notice
          message={t('filing.outdated', { date: formatDate(filedArrivalDate) })}
          action={{ label: t('filing.markUpdated'), onPress: handleUpdated }}
        />
      )}
      {imageImport.isPermissionDenied && <PermissionNotice message={t('filing.photosDenied')} />}
      <Card gap="md">
        <Column gap="xs" align="center">
          <AppText variant="heading" align="center">
            {formatPassportName(passport)}
          </AppText>
          <Tag
            icon="checkmark"
            label={t('filing.filedFor', { date: formatDate(filedArrivalDate) })}
          />
        </Column>
        {imagePath ? (
          <ConfirmationImage imagePath={imagePath} />
        ) : (
          <EmptyState
            isCompact
            illustration="mobile-phone"
            title={t('filing.noImageTitle')}
            message={t('filing.noImageMessage')}
            action={{ ...importAction, label: t('filing.addImage') }}
          />
        )}
      </Card>
      <Notice tone="primary" icon="lock-closed-outline" message={t('filing.privacy')} />
      {imagePath && (
        <Button variant="secondary" label={t('filing.replaceImage')} {...importAction} />
      )}
      <Button variant="text" label={t('filing.undo')} onPress={undoSheet.open} />
      {undoSheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('filing.undoTitle')}
          message={t('filing.undoMessage')}
          confirmLabel={t('filing.undo')}
          onConfirm={handleUndo}
          onClose={undoSheet.close}
        />
      )}
    </>
  );
}
