import { Image } from 'expo-image';
import sealImage from '../../assets/seal.png';

export function Seal({ size }) {
  return (
    <Image
      source={sealImage}
      accessibilityLabel="The Embossa seal"
      style={{ width: size, height: size }}
    />
  );
}
