import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import Icon from '../ui/Icon.js';

/** Fills a MediaTile with the picture of a file that is still on the phone. */
export default function DraftFilePreview({ file }) {
  const { fileSystem } = useDevice();
  if (!file.previewPath) return <Icon name="videocam" size={28} color="iconMuted" />;
  return <Image source={fileSystem.getUri(file.previewPath)} style={StyleSheet.absoluteFill} />;
}
