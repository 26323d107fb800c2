export function findUser(db, userId) {
  return db('users').where({ id: userId }).first();
}

/** Serializes transactions on one user. FOR NO KEY UPDATE does not block inserts that reference the row. */
export function lockUser(trx, userId) {
  return findUser(trx, userId).forNoKeyUpdate();
}

/** Returns true if the user did not have `role` before. */
export async function addUserRole(db, { userId, role }) {
  const rowCount = await db('users')
    .where({ id: userId })
    .whereRaw('NOT ? = ANY(roles)', [role])
    .update({ roles: db.raw('array_append(roles, ?)', [role]) });
  return rowCount > 0;
}

export function removeUserRole(db, { userId, role }) {
  return db('users')
    .where({ id: userId })
    .update({ roles: db.raw('array_remove(roles, ?)', [role]) });
}
