import {normalizeSearchText} from '../text/normalizeSearchText';
import {containsSearchTerms, getSearchTerms} from '../text/searchTerms';

/** Ignores case but not accents: René and Rene can be two people. */
export function findPersonByName(people, name) {
  const lowerCaseName = name.trim().toLowerCase();
  return people.find(person => person.name.toLowerCase() === lowerCaseName);
}

export function searchPeople(people, query) {
  const searchTerms = getSearchTerms(query);
  return people.filter(person =>
    containsSearchTerms(normalizeSearchText(person.name), searchTerms),
  );
}
