import {createContext, useContext} from 'react';

export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useStores() {
  return useContext(AppContext).stores;
}
