import { Share } from 'react-native';

/** Opens the system share sheet. */
export function shareText(message) {
  return Share.share({ message });
}
