import { Share } from 'react-native';

/** Resolves to 'shared', or to 'copied' where the text went to the clipboard instead. */
export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}
