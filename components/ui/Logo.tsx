import { Image } from 'react-native';
import logo from '@/assets/images/logo.png';

export function Logo({ size }: { size: number }) {
  return <Image source={logo} accessibilityLabel="Chalkline logo" style={{ width: size, height: size }} />;
}
