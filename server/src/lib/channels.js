// Names of Socket.IO rooms. "Channel" avoids confusion with the Room feature.

export function getUserChannel(userId) {
  return `user:${userId}`;
}

export function getSessionChannel(sessionId) {
  return `session:${sessionId}`;
}
