// Saved searches are kept oldest first.
import * as v from 'valibot';
import { SEARCH_HISTORY_SIZE } from '../../constants/limits';
import { upsert } from '../lists';
import { savedSearchShape } from '../shapes';
import { countMatches } from './matching';

/** The entries that must go to make room for one more: unnamed first, automatic last. */
export function crowdedOut(searches) {
  const worth = (search) => (search.name ? 2 : 0) + (search.auto ? 1 : 0);
  const excess = Math.max(0, searches.length + 1 - SEARCH_HISTORY_SIZE);
  return [...searches].sort((a, b) => worth(a) - worth(b)).slice(0, excess);
}

/** Runs a search and takes its results as seen, so that it raises no badge. */
const seen = (book, search, now) => ({
  ...search,
  lastRunAt: now,
  lastCount: countMatches(book, search.criteria),
  unseen: 0,
});

export function withNewSearch(book, search, now) {
  const leaving = crowdedOut(book.savedSearches);
  const kept = book.savedSearches.filter((other) => !leaving.includes(other));
  return { ...book, savedSearches: [...kept, seen(book, v.parse(savedSearchShape, search), now)] };
}

function changeSearch(book, id, change) {
  const changed = book.savedSearches.filter((search) => search.id === id).map(change);
  return { ...book, savedSearches: upsert(book.savedSearches, changed) };
}

export const withSearchSeen = (book, id, now) =>
  changeSearch(book, id, (search) => seen(book, search, now));

export const withSearchEdited = (book, id, changes, now) =>
  changeSearch(book, id, (search) => {
    const edited = { ...search, ...changes };
    return edited.auto === search.auto ? edited : seen(book, edited, now);
  });

export const withoutSearch = (book, id) => ({
  ...book,
  savedSearches: book.savedSearches.filter((search) => search.id !== id),
});

export const withBadgesCleared = (book, now) => ({
  ...book,
  savedSearches: book.savedSearches.map((search) =>
    search.auto ? { ...rerun(book, search, now), unseen: 0 } : search,
  ),
});

// An unchanged count changes nothing, which spares a write on every save and foreground.
function rerun(book, search, now) {
  const count = countMatches(book, search.criteria);
  if (count === search.lastCount) return search;
  const unseen = Math.max(0, search.unseen + count - (search.lastCount ?? count));
  return { ...search, lastRunAt: now, lastCount: count, unseen };
}

export function withAutoSearchesRun(book, now) {
  const searches = book.savedSearches.map((search) =>
    search.auto ? rerun(book, search, now) : search,
  );
  const changed = searches.some((search, index) => search !== book.savedSearches[index]);
  return changed ? { ...book, savedSearches: searches } : book;
}
