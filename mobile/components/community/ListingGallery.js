import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import MediaImage from '../media/MediaImage.js';
import { buildPagingProps } from '../media/pagingProps.js';
import PhotoViewer from '../media/PhotoViewer.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

export default function ListingGallery({ photos, aspectRatio, style }) {
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);
  const viewer = useDisclosure();

  const renderPhoto = ({ item, index }) => (
    <Touchable
      aria-label={t('media.photoPosition', { number: index + 1, total: photos.length })}
      onPress={viewer.open}
    >
      <MediaImage media={item} variant="file" style={{ width, height: width / aspectRatio }} />
    </Touchable>
  );

  return (
    <View style={[styles.gallery, style]}>
      <FlatList
        horizontal
        data={photos}
        renderItem={renderPhoto}
        {...buildPagingProps(width, setCurrentIndex)}
      />
      {photos.length > 1 && (
        <View style={styles.counter}>
          <AppText
            variant="captionStrong"
            color="onDark"
            isNumeric
          >{`${currentIndex + 1} / ${photos.length}`}</AppText>
        </View>
      )}
      {viewer.isOpen && (
        <PhotoViewer photos={photos} initialIndex={currentIndex} onClose={viewer.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the screen's.
  gallery: {
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.divider,
  },
  counter: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
