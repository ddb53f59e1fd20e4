// A search signature is a Bloom filter of n-grams with one hash function. It is small enough for a
// sort index, in which a scan then skips most rows that cannot match without reading the table.
// Signatures are stored, so a change to their computation needs a migration.
import { crc32 } from 'node:zlib';
import { buildOpaqueBindingSql } from '../../database/queries.js';

const SIGNATURE_BIT_COUNT = 512;
const QUERY_SIGNATURE_SQL = buildOpaqueBindingSql('searchSignature', 'varbit');

/** Returns the signature of `grams` as a string of binary digits. */
export function computeSearchSignature(grams) {
  const digits = Buffer.alloc(SIGNATURE_BIT_COUNT, '0');
  for (const gram of grams) digits.write('1', crc32(gram) % SIGNATURE_BIT_COUNT);
  return digits.toString();
}

/** Selects a superset of the rows that have the grams of `:searchSignature`. */
export const SIGNATURE_MATCH_SQL = `search_signature & ${QUERY_SIGNATURE_SQL} = ${QUERY_SIGNATURE_SQL}`;
