import { useLayoutEffect, useState } from 'react';

const USUAL_REM = 16;

/** A browser applies its text size setting only to lengths in rem. */
export function fontLength(size: number): string {
  return `${size / USUAL_REM}rem`;
}

const currentScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

export function useSystemTextScale(): number {
  const [scale, setScale] = useState(currentScale);
  // No event tells of a change to the setting, but an element sized in rem changes with it.
  useLayoutEffect(() => {
    const gauge = document.body.appendChild(document.createElement('div'));
    gauge.style.cssText = 'position: absolute; width: 1rem';
    const observer = new ResizeObserver(() => setScale(currentScale()));
    observer.observe(gauge);
    return () => {
      observer.disconnect();
      gauge.remove();
    };
  }, []);
  return scale;
}
