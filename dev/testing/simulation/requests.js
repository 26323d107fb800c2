export function pickItem(items, index) {
  return items[index % items.length];
}

/** Returns one of the 20 newest rows of `query`, or undefined. So few candidates make concurrent steps collide. */
export async function pickRow(query, index) {
  return pickItem(await query.orderBy('id', 'desc').limit(20), index);
}

export function findMember({ members }, userId) {
  return members.find(member => member.id === userId);
}

export function pickOtherMember({ members }, userId, index) {
  return pickItem(
    members.filter(member => member.id !== userId),
    index,
  );
}

function isRejection(statusCode, body) {
  // A concurrent clock jump can turn a valid deadline into a validation error.
  return (
    [404, 409, 422, 429].includes(statusCode) ||
    body.includes('PITCH_DEADLINE_OUT_OF_RANGE')
  );
}

/** Sends `route` ("METHOD /path") as `user`. Returns the reply, or null if a business rule rejects the request. */
export async function sendAsUser({ sendRequest }, user, route, payload = {}) {
  const [method, url] = route.split(' ');
  const { statusCode, body } = await sendRequest({
    method,
    url,
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      'content-type': 'application/json',
    },
    payload: method === 'GET' ? undefined : JSON.stringify(payload),
  });
  if (
    isRejection(statusCode, body) ||
    (statusCode === 401 && user.isSignedOut)
  ) {
    return null;
  }
  if (statusCode >= 400) {
    throw new Error(`${route} returned ${statusCode}: ${body}`);
  }
  return body ? JSON.parse(body) : {};
}

/** Records that a server has acknowledged `reply`, a row of `table`. A null `reply` is a rejection. */
export function recordWrite({ acknowledgedWrites }, table, reply) {
  if (reply) {
    acknowledgedWrites.push({ table, id: reply.id, status: reply.status });
  }
}
