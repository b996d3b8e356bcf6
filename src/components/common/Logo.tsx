import { Image } from 'react-native';
import logoImage from '../../assets/adaptive-icon.png';

/** The dial fills a little over half of `size`: the rest is the adaptive icon's margin. */
export function Logo({ size }: { size: number }) {
  return <Image aria-hidden source={logoImage} style={{ width: size, height: size }} />;
}
