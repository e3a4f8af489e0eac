// expo-web-browser opens a small window here, and cannot tell when that is blocked.
export async function openInBrowser(url) {
  const tab = window.open(url, '_blank');
  if (!tab) throw new Error('The browser blocked the new tab');
  tab.opener = null;
}
