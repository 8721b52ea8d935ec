import {startTransition, useEffect, useState} from 'react';

const MAX_WAIT_MS = 500;

/**
 * Becomes true, and stays true, in the frame after `isReady` first is. A slow
 * request delays it by MAX_WAIT_MS at most.
 */
export function useAfterFirstPaint(isReady) {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    if (!isReady) {
      const timeoutId = setTimeout(() => setHasPainted(true), MAX_WAIT_MS);
      return () => clearTimeout(timeoutId);
    }
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setHasPainted(true)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [isReady]);

  return hasPainted;
}
