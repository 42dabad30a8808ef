import { createHmac, hash } from 'node:crypto';

const ID_LENGTH = 20;

export function hashText(text) {
  return hash('sha256', text).slice(0, ID_LENGTH);
}

/**
 * Derives a course id from the school's random, private courseIdKey. Without the key the id cannot
 * be guessed; with it, an interrupted import and a re-added course get the same id again.
 */
export function deriveCourseId(courseIdKey, schoolId, courseKey) {
  return createHmac('sha256', courseIdKey)
    .update(`${schoolId}\t${courseKey}`)
    .digest('hex')
    .slice(0, ID_LENGTH);
}
