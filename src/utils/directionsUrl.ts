import type { PlatformOSType } from 'react-native';

/** A URL that opens `address` in the phone's own maps app. iOS does not handle `geo:`. */
export function buildDirectionsUrl(address: string, platform: PlatformOSType): string {
  const destination = encodeURIComponent(address);
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}
