import kjvBookLoaders from '../../data/content/bible/kjv';
import webBookLoaders from '../../data/content/bible/web';
import {createBuiltInBibleSource} from './createBuiltInBibleSource';
import {createFeedBibleSource} from './createFeedBibleSource';

/** The first source is the default translation. */
export function createBibleSources({csbFeedUrl}) {
  const builtInSources = [
    createBuiltInBibleSource({
      translationId: 'WEB',
      bookLoaders: webBookLoaders,
    }),
    createBuiltInBibleSource({
      translationId: 'KJV',
      bookLoaders: kjvBookLoaders,
    }),
  ];
  return csbFeedUrl
    ? [createFeedBibleSource({baseUrl: csbFeedUrl}), ...builtInSources]
    : builtInSources;
}
