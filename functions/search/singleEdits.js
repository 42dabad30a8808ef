export const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
export const DIGITS = '0123456789';

const MAXIMUM_TEXT_LENGTH = 24;

/** Returns the strings one transposition, insertion, deletion or substitution from text. */
export function listSingleEdits(text, alphabet) {
  if (text.length > MAXIMUM_TEXT_LENGTH) return [];
  const edits = [];
  for (let index = 0; index <= text.length; index += 1) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    const rest = tail.slice(1);
    if (tail.length > 1 && tail[0] !== tail[1])
      edits.push(head + tail[1] + tail[0] + tail.slice(2));
    if (tail.length > 0) edits.push(head + rest);
    for (const character of alphabet) {
      edits.push(head + character + tail);
      if (tail.length > 0 && character !== tail[0]) edits.push(head + character + rest);
    }
  }
  return edits;
}
