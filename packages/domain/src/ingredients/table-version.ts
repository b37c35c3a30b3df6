import { RULES } from './table/rules.ts';

/** A digest of the code that reads a label. A test fails, and gives the new value, when that code changes. */
export const READER_REVISION = 'ef074ec7';

function digestOfRules(): string {
  let hash = 0;
  const add = (text: string) => {
    for (let at = 0; at < text.length; at++) hash = (hash * 31 + text.charCodeAt(at)) | 0;
  };
  let traitsBefore = '';
  for (const { aliases, role, tags, groups, weights, reason } of RULES) {
    add(aliases.join());
    // Neighbours mostly share their traits, and this runs as the app starts.
    const traits = `${role}${tags.join()}${groups.join()}${reason ? reason + JSON.stringify(weights) : ''}`;
    add(traits === traitsBefore ? '|' : traits);
    traitsBefore = traits;
  }
  return (hash >>> 0).toString(16);
}

/** Stamps stored readings and scores, so that they are made again when the table or the reader changes. */
export const RULE_TABLE_VERSION: string = `${READER_REVISION}-${digestOfRules()}`;
