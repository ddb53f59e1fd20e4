import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useMediaPicker } from '../../hooks/useMediaPicker.js';
import { usePhotoUpload } from '../../services/mediaService.js';
import { colors } from '../../theme/index.js';
import { describeError } from '../../utils/errorMessages.js';
import Column from '../ui/Column.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';
import LabeledField from '../ui/LabeledField.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import AddMediaTile from './AddMediaTile.js';
import MediaImage from './MediaImage.js';
import MediaTile from './MediaTile.js';

/**
 * A form field whose `value` is an array of media ids. It uploads photos as they are picked, and
 * reports through `onBusyChange` while it does, so that the form can hold back its submission.
 */
export default function PhotoField({
  label,
  hint,
  error,
  value,
  maxCount,
  onChange,
  onBusyChange,
}) {
  const { t } = useLocale();
  const { pickMedia, isPermissionDenied } = useMediaPicker();
  const uploadPhoto = usePhotoUpload();
  const [pendingAssets, setPendingAssets] = useState([]);
  const [uploadError, setUploadError] = useState(null);
  // A photo can be removed while another one uploads.
  const mediaIdsRef = useRef(value);
  useEffect(() => {
    mediaIdsRef.current = value;
  }, [value]);

  function setMediaIds(mediaIds) {
    mediaIdsRef.current = mediaIds;
    onChange(mediaIds);
  }

  async function handleAddPress() {
    const assets = await pickMedia({ selectionLimit: maxCount - value.length });
    setUploadError(null);
    setPendingAssets(assets);
    onBusyChange?.(true);
    for (const [index, asset] of assets.entries()) {
      await uploadPhoto(asset).then(
        ({ id }) => setMediaIds([...mediaIdsRef.current, id]),
        setUploadError,
      );
      setPendingAssets(assets.slice(index + 1));
    }
    onBusyChange?.(false);
  }

  return (
    <LabeledField
      label={label}
      hint={hint}
      error={uploadError ? describeError(uploadError) : error}
    >
      <Column>
        <HorizontalScroller>
          <AddMediaTile
            label={t('media.addPhotos')}
            count={value.length}
            maxCount={maxCount}
            isBusy={pendingAssets.length > 0}
            style={styles.tile}
            onPress={handleAddPress}
          />
          {value.map((id, index) => (
            <MediaTile
              key={id}
              removeLabel={t('media.removePhoto', { number: index + 1 })}
              style={styles.tile}
              onRemove={() => setMediaIds(value.filter((otherId) => otherId !== id))}
            >
              <MediaImage media={{ id }} style={StyleSheet.absoluteFill} />
            </MediaTile>
          ))}
          {pendingAssets.map(({ uri }) => (
            <MediaTile key={uri} style={styles.tile}>
              <Image source={uri} style={[StyleSheet.absoluteFill, styles.pendingImage]} />
              <ActivityIndicator color={colors.primaryDark} />
            </MediaTile>
          ))}
        </HorizontalScroller>
        {isPermissionDenied && <PermissionNotice message={t('media.permissionDenied')} />}
      </Column>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  tile: { width: 84, height: 84 },
  pendingImage: { opacity: 0.4 },
});
