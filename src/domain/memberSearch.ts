import type { Member } from '@/api/schema';

import { filterBySearch } from './textSearch';

/** The members whose name or email matches, active ones first. */
export function searchMembers(members: readonly Member[], searchText: string): Member[] {
  const matches = filterBySearch(members, searchText, ({ displayName, email }) => [
    displayName,
    email ?? '',
  ]);
  return matches.sort((first, second) => Number(second.active) - Number(first.active));
}
