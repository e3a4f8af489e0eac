// react-native-maps crashes a page on import, and the web build never has a key.
export default function GoogleMap() {
  return null;
}
