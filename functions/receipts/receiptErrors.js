/** The receipt is malformed, forged, or for another app or product. */
export class InvalidReceiptError extends Error {
  name = 'InvalidReceiptError';
}

/** The store gave no usable answer, so the receipt is neither confirmed nor refuted. */
export class StoreUnavailableError extends Error {
  name = 'StoreUnavailableError';
}
