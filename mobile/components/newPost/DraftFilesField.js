import { isValidSelection } from '@majung/common/rules/media.js';
import { MAX_POST_PHOTO_COUNT } from '@majung/common/schemas/postSchemas.js';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMediaPicker } from '../../hooks/useMediaPicker.js';
import { deleteDraftFiles, importDraftFile } from '../../services/draftFileService.js';
import { useAccountId } from '../../state/storeHooks.js';
import { spacing } from '../../theme/index.js';
import { describeError } from '../../utils/errorMessages.js';
import { showToast } from '../../utils/toasts.js';
import AddMediaTile from '../media/AddMediaTile.js';
import MediaTile from '../media/MediaTile.js';
import Column from '../ui/Column.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';
import LabeledField from '../ui/LabeledField.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import Tag from '../ui/Tag.js';
import DraftFilePreview from './DraftFilePreview.js';
import MediaPrompt from './MediaPrompt.js';

/** The photos or the video of a draft. `isBusy` is set while picked files are being copied. */
export default function DraftFilesField({ value: files, error, isBusy, onChange, onBusyChange }) {
  const { t } = useLocale();
  const device = useDevice();
  const accountId = useAccountId();
  const { pickMedia, isPermissionDenied } = useMediaPicker();
  const [importError, setImportError] = useState(null);
  const maxCount = files[0]?.kind === 'video' ? 1 : MAX_POST_PHOTO_COUNT;
  usePreventRemove(isBusy, () => showToast(t('newPost.stillImporting'), 'info'));

  /** Of a mixed choice, the photos are kept. */
  async function importAssets(assets) {
    const isMixed = !isValidSelection([...files, ...assets]);
    setImportError(isMixed ? { code: 'MEDIA_SELECTION_INVALID' } : null);
    let importedFiles = files;
    for (const asset of assets.filter(({ kind }) => !isMixed || kind === 'photo')) {
      try {
        importedFiles = [...importedFiles, await importDraftFile(device, accountId, asset)];
        onChange(importedFiles);
      } catch (assetError) {
        setImportError(assetError);
      }
    }
  }

  async function handleAddPress() {
    onBusyChange(true);
    const selectionLimit = maxCount - files.length;
    try {
      await importAssets(await pickMedia({ selectionLimit, allowsVideo: files.length === 0 }));
    } finally {
      onBusyChange(false);
    }
  }

  function handleRemove(file) {
    setImportError(null);
    onChange(files.filter(({ path }) => path !== file.path));
    deleteDraftFiles(device, [file]);
  }

  const renderFile = (file, index) => (
    <MediaTile
      key={file.path}
      removeLabel={
        file.kind === 'video'
          ? t('media.removeVideo')
          : t('media.removePhoto', { number: index + 1 })
      }
      style={styles.tile}
      onRemove={isBusy ? undefined : () => handleRemove(file)}
    >
      <DraftFilePreview file={file} />
      {file.durationMs > 0 && (
        <Tag
          tone="strong"
          icon="videocam"
          label={t('newPost.videoSeconds', { count: Math.round(file.durationMs / 1000) })}
          style={styles.duration}
        />
      )}
    </MediaTile>
  );

  return (
    <LabeledField error={importError ? describeError(importError) : error}>
      <Column>
        {files.length > 0 ? (
          <HorizontalScroller>
            {files.length < maxCount && (
              <AddMediaTile
                label={t('media.addPhotosOrVideo')}
                count={files.length}
                maxCount={maxCount}
                isBusy={isBusy}
                style={styles.addTile}
                onPress={handleAddPress}
              />
            )}
            {files.map(renderFile)}
          </HorizontalScroller>
        ) : (
          <MediaPrompt isBusy={isBusy} onPress={handleAddPress} />
        )}
        {isPermissionDenied && <PermissionNotice message={t('media.permissionDenied')} />}
      </Column>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  addTile: { width: 96, height: 136 },
  tile: { width: 112, height: 136 },
  duration: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
