import {QueryClient} from '@tanstack/react-query';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // With `always`, an offline query fails and shows Try Again; it does not pause.
      queries: {networkMode: 'always', retry: false, staleTime: Infinity},
      mutations: {networkMode: 'always'},
    },
  });
}
