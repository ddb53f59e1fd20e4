import privacy from './privacy.js';
import terms from './terms.js';

export const LEGAL_DOCUMENT_BY_ID = new Map(Object.entries({ terms, privacy }));
