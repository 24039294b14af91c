import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { supportedLanguage } from '@/i18n/languages';
import { openDatabase } from '@/platform/database';
import { deviceLocale, environment } from '@/platform/device';
import { Navigator } from '@/screens/navigator';
import { Providers } from '@/screens/providers';
import { openStore } from '@/store/open-store';
import type { Store } from '@/store/store';

export default function App() {
  const [store, setStore] = useState<Store>();
  useEffect(() => {
    const { languages, currency } = deviceLocale();
    const language = supportedLanguage(...languages);
    const opening = openDatabase().then((connection) =>
      openStore(connection, environment, { language, currency }),
    );
    void opening.then(setStore);
    return () => void opening.then((opened) => opened.close());
  }, []);

  if (!store) return null;
  return (
    <Providers store={store}>
      <StatusBar style="light" />
      <Navigator />
    </Providers>
  );
}
