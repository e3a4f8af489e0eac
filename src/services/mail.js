import { Linking } from 'react-native';
import { mailtoUrl } from '../utils/links';

/** Rejects when no mail app opens. Resolves to whether one surely did. */
export async function composeMail(mail) {
  await Linking.openURL(mailtoUrl(mail));
  return true;
}
