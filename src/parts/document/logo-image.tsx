import { Image, StyleSheet } from 'react-native';

import { type Logo, logoUri } from '@/domain/directory/logo';
import { useLocale } from '@/ui/theme/locale';

const BOX = { width: 200, height: 56 };

export function LogoImage({ logo }: { logo: Logo }) {
  const { t } = useLocale();
  const scale = Math.min(BOX.width / logo.width, BOX.height / logo.height);
  return (
    <Image
      aria-label={t('sharing.logo.title')}
      source={{ uri: logoUri(logo) }}
      style={[styles.logo, { width: logo.width * scale, height: logo.height * scale }]}
    />
  );
}

// A logo is drawn for white paper, so it keeps that ground in the dark theme.
const styles = StyleSheet.create({ logo: { backgroundColor: 'white', borderRadius: 4 } });
