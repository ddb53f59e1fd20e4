import { Image } from 'expo-image';
import flagSources from '../../assets/flags/index.js';

export default function Flag({ countryCode, size = 22, style }) {
  return (
    <Image
      source={flagSources[countryCode]}
      style={[{ width: size, height: size }, style]}
      aria-hidden
    />
  );
}
