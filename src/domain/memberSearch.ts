import type { Member } from '@/api/schema';

import { matchesSearch } from './textSearch';

/** The members whose name or email matches, active ones first. */
export function searchMembers(members: readonly Member[], searchText: string): Member[] {
  return members
    .filter(({ displayName, email }) => matchesSearch(searchText, [displayName, email ?? '']))
    .sort((first, second) => Number(second.active) - Number(first.active));
}
