/** Formats an integer with thousands separators, such as "4,384". */
export function formatCount(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns a count with its noun, such as "1 section" or "1,320 students". */
export function formatQuantity(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatCount(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

// Binary floating point stores ties such as 2.675 slightly low, and toFixed then rounds them down.
const TIE_TOLERANCE = 1e-9;

/** Formats a non-negative number with `fractionDigits` decimals, rounding ties up. */
export function formatDecimal(value, fractionDigits) {
  return (value + TIE_TOLERANCE).toFixed(fractionDigits);
}

/** Formats a share (0 to 1) as a percentage with one decimal, such as "39.1%". */
export function formatPercentage(share) {
  return `${formatDecimal(share * 100, 1)}%`;
}

export function formatGpa(gpa) {
  return formatDecimal(gpa, 2);
}
