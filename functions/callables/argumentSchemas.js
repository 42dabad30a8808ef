import {
  collapseWhitespace,
  MAXIMUM_QUERY_LENGTH,
  MINIMUM_QUERY_LENGTH,
} from '@gradeline/domain/searchQuery';
import * as v from 'valibot';

const MAXIMUM_ID_LENGTH = 128;
const MAXIMUM_RAW_QUERY_LENGTH = 1_000;
// An App Store receipt with its three certificates has about 6,000 characters.
const MAXIMUM_TOKEN_LENGTH = 16_000;

// Valibot's default messages quote the received value, so every check states its own.
const QUERY_MESSAGE = `must have ${MINIMUM_QUERY_LENGTH} to ${MAXIMUM_QUERY_LENGTH} characters`;

function createObjectSchema(entries) {
  return v.object(entries, (issue) => (issue.path ? 'is required' : 'must be an object'));
}

function createStringSchema(maximumLength) {
  const message = `must be a string of 1 to ${maximumLength} characters`;
  return v.pipe(v.string(message), v.nonEmpty(message), v.maxLength(maximumLength, message));
}

const identifier = createStringSchema(MAXIMUM_ID_LENGTH);
const installId = v.pipe(v.string('must be a UUID'), v.uuid('must be a UUID'));
const schoolId = v.pipe(
  identifier,
  v.regex(/^[a-z0-9][\w-]*$/i, 'must contain only letters, digits, hyphens and underscores'),
);
const query = v.pipe(
  v.string(QUERY_MESSAGE),
  v.maxLength(MAXIMUM_RAW_QUERY_LENGTH, QUERY_MESSAGE),
  v.transform(collapseWhitespace),
  v.minLength(MINIMUM_QUERY_LENGTH, QUERY_MESSAGE),
  v.maxLength(MAXIMUM_QUERY_LENGTH, QUERY_MESSAGE),
);
// Accepted but never trusted: usage follows only the link that a verified receipt created.
const purchaserId = v.nullish(identifier);

export const installArguments = createObjectSchema({ installId });

export const quotaArguments = createObjectSchema({ installId, purchaserId });

export const searchArguments = createObjectSchema({
  installId,
  schoolId,
  query,
  purchaserId,
  requestId: v.nullish(identifier),
});

export const syncArguments = createObjectSchema({
  installId,
  receipt: createObjectSchema({
    store: identifier,
    token: createStringSchema(MAXIMUM_TOKEN_LENGTH),
  }),
});
