import { useEffect, useState } from 'react';

import { Button, type ButtonProps } from '../controls/button';
import { DOUBLE_TAP_MS } from '../controls/tap-shield';

/** Not ready at first, so that neither a double tap nor a key that is pressed twice can destroy. */
export function DangerButton(props: ButtonProps) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} grow variant="danger" disabled={!isReady} />;
}
