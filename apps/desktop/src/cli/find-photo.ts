import type { Photo } from '@nearside/protocol/features/photos';
import { CliError } from './errors';

const foldName = (name: string) => name.trim().normalize().toLowerCase();

/** Matches `query` against the exact name, then the name in any case, then the id. */
export function findPhoto(photos: Photo[], query: string): Photo {
  const predicates: ((photo: Photo) => boolean)[] = [
    ({ name }) => name === query,
    ({ name }) => foldName(name) === foldName(query),
    ({ id }) => id === query.trim(),
  ];
  for (const predicate of predicates) {
    const matches = photos.filter(predicate);
    if (matches.length > 1) {
      const ids = matches.map(({ id }) => id).join(', ');
      throw new CliError(
        `${matches.length} photos are named ${query}. Use one of their ids, newest first: ${ids}`,
        'ambiguous_name',
      );
    }
    if (matches[0]) return matches[0];
  }
  throw new CliError(`No photo is named ${query}. Run list-photos to see the names`, 'not_found');
}
