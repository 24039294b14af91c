import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type PropsWithChildren, use, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useNavigator } from '@/data/navigation';
import { StoreContext } from '@/data/reads';
import { asStoreError } from '@/store/db/errors';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/layout/empty-state';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';

/** A screen that throws, or whose first read fails, gives way to one that says so and leads out. */
export function ScreenBoundary({ children }: PropsWithChildren) {
  // The navigator is ready before the store is open.
  if (!use(StoreContext)) return <LoadingScreen />;
  return <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>;
}

function FailedScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const [exit] = useState(() => (navigator.canGoBack() ? ('back' as const) : ('none' as const)));
  const { code } = asStoreError(error);
  const goHome = () => navigator.reset({ routes: [{ name: 'Home' }] });

  return (
    <Screen
      title={t('common.appName')}
      exit={exit}
      footer={<Button variant="primary" label={t('backup.screen.home')} onPress={goHome} />}
    >
      {code === 'notFound' ? (
        <EmptyState
          icon={SearchX}
          title={t('backup.screen.gone')}
          hint={t('errors.store.notFound')}
        />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          title={t('backup.screen.title')}
          hint={t(code === 'damaged' ? 'errors.store.damaged' : 'backup.screen.hint')}
        >
          <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
          <Button label={t('backup.title')} onPress={() => navigator.navigate('Backup')} />
        </EmptyState>
      )}
    </Screen>
  );
}
