import {startTransition, useEffect, useState} from 'react';

/** Becomes true, and stays true, in the frame after `isReady` first is. */
export function useAfterFirstPaint(isReady) {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setHasPainted(true)),
    );
    return () => cancelAnimationFrame(frameId);
  }, [isReady]);

  return hasPainted;
}
