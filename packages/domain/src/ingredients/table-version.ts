/** Stamps stored readings and scores, so that they are made again when the table or the reader changes. */
export const RULE_TABLE_VERSION: string = '0';
