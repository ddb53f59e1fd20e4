import { Image } from 'expo-image';
import illustrationSources from '../../assets/illustrations/index.js';

export default function Illustration({ name, size = 40, style }) {
  return (
    <Image
      source={illustrationSources[name]}
      style={[{ width: size, height: size }, style]}
      contentFit="contain"
      aria-hidden
    />
  );
}
