// Subqueries for the ids of a member's rows, by which export and deletion find the rows that depend on them.

export function selectOwnIds(db, table, conditions) {
  return db(table).select('id').where(conditions);
}

/** Selects the purchases in which `userId` is the buyer or the payee. */
export function selectPurchaseIds(db, userId) {
  return db('purchases')
    .select('id')
    .where({ buyerId: userId })
    .orWhere({ payeeId: userId });
}

export function selectPaymentIds(db, buyerId) {
  return db('payments')
    .select('id')
    .whereIn('purchaseId', selectOwnIds(db, 'purchases', { buyerId }));
}
