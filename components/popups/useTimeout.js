import {useEffect} from 'react';

export function useTimeout(callback, delayMs) {
  useEffect(() => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  }, [callback, delayMs]);
}
