import { Image } from 'react-native';
import icon from '@/assets/logo.png';

interface LogoProps {
  size: number;
}

export default function Logo({ size }: LogoProps) {
  return <Image source={icon} alt="" aria-hidden style={{ width: size, height: size }} />;
}
