import { Image } from 'react-native';

const LOGO_STYLE = { width: 72, height: 72 };

export function Logo() {
  return (
    <Image
      source={require('../../../assets/icon.png')}
      alt="Hitchlight logo"
      className="rounded-hero border border-divider"
      style={LOGO_STYLE}
    />
  );
}
