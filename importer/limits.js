export const MEBIBYTE = 1024 * 1024;

export const MAXIMUM_TEXT_FILE_BYTES = 100 * MEBIBYTE;
export const MAXIMUM_XLSX_FILE_BYTES = 10 * MEBIBYTE;
export const MAXIMUM_ROW_COUNT = 1_000_000;
export const MAXIMUM_CELL_COUNT_VALUE = 100_000;
export const MAXIMUM_TEXT_LENGTH = 200;
export const MAXIMUM_CODE_LENGTH = 60;
export const MAXIMUM_PROBLEM_COUNT = 20;
export const MAXIMUM_SHRINK_SHARE = 0.2;

// Firestore accepts 1 MiB a document and 10 MiB a request. The remainder covers names and framing.
export const MAXIMUM_DOCUMENT_BYTES = 1_000_000;
export const MAXIMUM_BATCH_BYTES = 8 * MEBIBYTE;
