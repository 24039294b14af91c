import { useEffect, useState } from 'react';

import { Button, type ButtonProps } from '../controls/button';

const DOUBLE_TAP_MS = 350;

/** It can appear under the finger that asked for it, so a double tap must find it not yet ready. */
export function DangerButton(props: ButtonProps) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} grow variant="danger" disabled={!isReady} />;
}
