// The browser works these out itself, so nothing has to be measured before the first screen.
export { Fragment as InsetsProvider } from 'react';

const INSETS = {
  top: 'env(safe-area-inset-top)',
  bottom: 'env(safe-area-inset-bottom)',
  left: 'env(safe-area-inset-left)',
  right: 'env(safe-area-inset-right)',
};

export const useInsets = () => INSETS;
