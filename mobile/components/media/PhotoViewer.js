import { useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import MediaImage from './MediaImage.js';
import { buildPagingProps } from './pagingProps.js';
import ZoomableView from './ZoomableView.js';

/** Shows `photos`, each `{ id, placeholder? }`, on the full screen while it is mounted. */
export default function PhotoViewer({ photos, initialIndex = 0, onClose }) {
  const { t } = useLocale();
  const { StatusBar } = useDevice();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  const renderPhoto = ({ item, index }) => (
    <ZoomableView width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
      <MediaImage
        media={item}
        variant="file"
        contentFit="contain"
        accessible
        accessibilityLabel={t('media.photoPosition', { number: index + 1, total: photos.length })}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer}>
        <FlatList
          horizontal
          {...buildPagingProps(width, setCurrentIndex)}
          scrollEnabled={!isZoomed}
          data={photos}
          renderItem={renderPhoto}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
        />
        <Row justify="space-between" style={[styles.header, { top: top + spacing.xs }]}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="onDark"
            background="translucentDark"
            size={26}
            onPress={onClose}
          />
          {photos.length > 1 && (
            <AppText variant="bodyStrong" color="onDark" isNumeric style={styles.counter}>
              {`${currentIndex + 1} / ${photos.length}`}
            </AppText>
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.darkSurface },
  header: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
