/** Takes one file's bytes as the body and answers `{ uploadId }`. */
export const UPLOAD_PATH = '/files/upload';
/** Followed by `/<pairing id>/<job id>/<index>`. */
export const SAVED_FILE_PATH = '/files/saved';
