import { useState } from 'react';
import { FlatList, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useDoubleTap } from '../../hooks/useDoubleTap.js';
import { useLocale } from '../../hooks/useLocale.js';
import { buildPagingProps } from '../media/pagingProps.js';
import ReelImage from './ReelImage.js';

export default function PhotoCarousel({ photos, onIndexChange, onDoubleTap }) {
  const { t } = useLocale();
  const { width, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const handlePress = useDoubleTap({ onDoubleTap });

  const renderPhoto = ({ item, index }) => (
    <Pressable
      role="img"
      aria-label={t('post.photoLabel', { number: index + 1, total: photos.length })}
      onPress={handlePress}
      style={{ width, height }}
    >
      <ReelImage media={item} />
    </Pressable>
  );

  return (
    <FlatList
      horizontal
      data={photos}
      renderItem={renderPhoto}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      scrollEnabled={photos.length > 1}
      style={StyleSheet.absoluteFill}
      {...buildPagingProps(width, onIndexChange)}
    />
  );
}
