import { mailtoUrl } from '../utils/links';

/** A browser never tells whether a mail app opened. */
export async function composeMail(mail) {
  Object.assign(document.createElement('a'), { href: mailtoUrl(mail) }).click();
  return false;
}
