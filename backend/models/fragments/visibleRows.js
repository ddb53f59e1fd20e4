import { buildUserSummarySql } from '../userModel.js';
import { buildVisibleAuthorJoinSql } from './visibility.js';

/** Selects the rows of `sourceSql` that `:viewerId` may see, each with its `author`'s summary. */
export function buildVisibleRowsSql(sourceSql) {
  return `SELECT content.*, ${buildUserSummarySql('author')} AS author
    FROM ${sourceSql} AS content ${buildVisibleAuthorJoinSql('content')}`;
}
