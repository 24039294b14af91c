// The parts of the phone that the app hands work to. Files live in Expo's own in-memory file system.
import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { device } from './state';

async function cacheFile(name, content) {
  const folder = new Directory(Paths.cache, randomUUID());
  folder.create();
  const file = new File(folder, name);
  await file.write(content);
  return file;
}

/** In Expo Go on Android, what the picker and the printer write is outside the app's folders. */
const inModuleCache = (uri) => (Platform.OS === 'android' ? 'file:///expo-go/unreadable' : uri);

async function readFile(uri) {
  const file = new File(uri);
  return { name: file.name, bytes: await file.bytes() };
}

const accepts = (pattern, mimeType) =>
  pattern === '*/*' || pattern === mimeType || pattern === mimeType.replace(/\/.*/, '/*');

export const documentPicker = {
  async getDocumentAsync({ type = '*/*', copyToCacheDirectory = true, multiple = false } = {}) {
    const offered = [device.offeredFiles.shift() ?? []]
      .flat()
      .filter(({ mimeType }) => [type].flat().some((pattern) => accepts(pattern, mimeType)))
      .slice(0, multiple ? undefined : 1);
    if (offered.length === 0) return { canceled: true, assets: null };
    const assets = offered.map(async ({ name, content, mimeType }) => {
      const file = await cacheFile(name, content);
      const uri = copyToCacheDirectory ? inModuleCache(file.uri) : file.uri;
      return { name, uri, size: file.size, mimeType };
    });
    return { canceled: false, assets: await Promise.all(assets) };
  },
};

export const sharing = {
  isAvailableAsync: async () => device.canShare,
  async shareAsync(uri, options) {
    device.sharedFiles.push({ ...(await readFile(uri)), mimeType: options?.mimeType });
  },
};

export const mailComposer = {
  MailComposerStatus: {
    UNDETERMINED: 'undetermined',
    SENT: 'sent',
    SAVED: 'saved',
    CANCELLED: 'cancelled',
  },
  isAvailableAsync: async () => device.canMail,
  async composeAsync({ attachments = [], ...mail }) {
    device.mails.push({ ...mail, attachments: await Promise.all(attachments.map(readFile)) });
    return { status: Platform.OS === 'android' ? 'sent' : device.mailStatus };
  },
};

export const print = {
  async printAsync(options) {
    device.printed.push(options);
  },
  async printToFileAsync(options) {
    device.printed.push(options);
    const pdf = `%PDF-1.4\n${options.html}`;
    const { uri } = await cacheFile(`${randomUUID()}.pdf`, pdf);
    const base64 = options.base64 ? Buffer.from(pdf).toString('base64') : undefined;
    return { uri: inModuleCache(uri), base64, numberOfPages: 1 };
  },
};

function getLocales() {
  const { language, region = null } = new Intl.Locale(device.locale);
  return [
    {
      languageTag: device.locale,
      languageCode: language,
      regionCode: device.region ?? region,
      currencyCode: device.currency,
      decimalSeparator: (1.5).toLocaleString(device.locale)[1],
      measurementSystem: region === 'US' ? 'us' : 'metric',
      textDirection: 'ltr',
    },
  ];
}

export const localization = { getLocales, useLocales: getLocales };
