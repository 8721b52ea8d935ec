import {useState} from 'react';

import {useServices} from '../../data/AppContext';
import {useBibleSource} from '../../data/queries/useBibleSource';

/**
 * Returns the built-in `bibleSource` to search, at first the one chosen in
 * Settings, and the `otherSource` that `switchSource` changes to.
 */
export function useSearchedSource() {
  const {bibleSources} = useServices();
  const [selectedSource, setSelectedSource] = useState(useBibleSource());
  const builtInSources = bibleSources.filter(
    source => source.translation.isBuiltIn,
  );
  // A licensed translation is not on the device.
  const bibleSource = builtInSources.includes(selectedSource)
    ? selectedSource
    : builtInSources[0];
  const otherSource = builtInSources.find(source => source !== bibleSource);

  return {
    bibleSource,
    otherSource,
    switchSource: () => setSelectedSource(otherSource),
  };
}
