// Writing a comment or like updates a counter of its post, and deleting a post deletes both. To avoid a deadlock,
// every transaction locks the post first.

export async function lockPostOfComment(trx, commentId) {
  await trx('posts')
    .where('id', trx('comments').select('postId').where({ id: commentId }))
    .forKeyShare()
    .first('id');
}

/** Excludes every other writer from the posts of the subquery `postIds`, and from their comments and likes. */
export async function lockPosts(trx, postIds) {
  await trx('posts')
    .select('id')
    .whereIn('id', postIds)
    .orderBy('id')
    .forUpdate();
}
