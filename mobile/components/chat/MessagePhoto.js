import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { colors } from '../../theme/index.js';
import MediaImage from '../media/MediaImage.js';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.8;

/** Shows a stored message's `photo`, or an outbox entry's `localPhoto`. */
export default function MessagePhoto({ message: { photo, localPhoto } }) {
  const { fileSystem } = useDevice();
  const { width, height } = photo ?? localPhoto;
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const style = [styles.photo, { aspectRatio }];

  if (photo) return <MediaImage media={photo} style={style} />;
  return <Image source={fileSystem.getUri(localPhoto.path)} style={style} />;
}

const styles = StyleSheet.create({
  photo: { width: 210, maxWidth: '100%', backgroundColor: colors.skeleton },
});
