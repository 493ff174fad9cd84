// Share and invite codes, as people really pass them on.
import { findLink } from './links.js';

export const CODE_LENGTHS = { invite: 8, share: 10 };

/** The `kind` of code in a typed code, a link or a whole pasted message, in upper case; or null. */
export function findCode(kind, text) {
  const code = `[A-Za-z0-9]{${CODE_LENGTHS[kind]}}`;
  const isCode = (candidate) => new RegExp(`^${code}$`).test(candidate ?? '');
  // The last of each, because a message names its routine first, and a name can look like anything.
  const links = text.split(/\s/).map(findLink);
  const labelled = [...text.matchAll(new RegExp(`\\bcode(?: is)?\\W+(${code})\\b`, 'gi'))];
  const candidates = [
    links.findLast((link) => link?.kind === kind)?.code,
    labelled.at(-1)?.[1],
    text.replace(/[^\p{L}\p{N}]/gu, ''),
    text.split(/\W/).findLast((word) => isCode(word) && word === word.toUpperCase()),
  ];
  return candidates.find(isCode)?.toUpperCase() ?? null;
}

/** A message about a code. The link comes last, where no word can run into it. */
export const codeMessage = (lead, code, link) => `${lead}\nCode: ${code}\n${link}`;
