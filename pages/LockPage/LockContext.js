import {createContext, useContext} from 'react';

export const LockContext = createContext(false);

export function useIsLocked() {
  return useContext(LockContext);
}
