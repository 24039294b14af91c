import { Linking, Platform } from 'react-native';

const MAP_SEARCH = Platform.select({
  ios: 'maps:?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.openstreetmap.org/search?query=',
});

const LINKS = {
  phone: (number: string) => `tel:${number}`,
  email: (address: string) => `mailto:${encodeURIComponent(address).replace('%40', '@')}`,
  address: (address: string) => MAP_SEARCH + encodeURIComponent(address.replace(/\s*\n/g, ', ')),
};

export type ContactKind = keyof typeof LINKS;

/** Hands a contact detail to the dialler, mail or maps. False when no app takes it. */
export function openContact(kind: ContactKind, detail: string): Promise<boolean> {
  return Linking.openURL(LINKS[kind](detail)).then(
    () => true,
    () => false,
  );
}
