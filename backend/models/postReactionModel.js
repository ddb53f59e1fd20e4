export async function insertLike(database, values) {
  await database('postLikes').insert(values).onConflict().ignore();
}

export async function deleteLike(database, { postId, userId }) {
  await database('postLikes').where({ postId, userId }).delete();
}

export async function insertSave(database, values) {
  await database('postSaves').insert(values).onConflict().ignore();
}

export async function deleteSave(database, { postId, userId }) {
  await database('postSaves').where({ postId, userId }).delete();
}
