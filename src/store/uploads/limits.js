import { limits } from '../../api/generated/limits';

export const MAX_BATCH_FILE_COUNT = 100;
export const MAX_FILE_NAME_LENGTH = limits.ReportUpload.fileName.maxLength;
export const { maxFileBytes: MAX_FILE_BYTES, maxPageCount: MAX_PAGE_COUNT } =
  limits.ReportUpload.files;

/** Returns the code with which the server would refuse the files, to save sending them. */
export function findLimitError(files) {
  if (files.length > MAX_PAGE_COUNT) {
    return 'too_many_pages';
  }
  return files.some(file => file.size > MAX_FILE_BYTES)
    ? 'file_too_large'
    : null;
}
