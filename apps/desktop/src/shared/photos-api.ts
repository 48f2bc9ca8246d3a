/** `GET <path>/<pairingId>/<photoId>` pulls the original and answers with its bytes. */
export const ORIGINAL_PHOTO_PATH = '/photos/original';

/** Returns `IMG_1 (edited).jpg` for `IMG_1.heic` and `.jpg`. */
export function getEditedName(name: string, extension: string): string {
  return `${name.replace(/( \(edited\))?\.[^.]*$/, '')} (edited)${extension}`;
}
