/** Every socket of a user, on all devices. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** The sockets that have the thread on screen. */
export function getThreadRoom(threadId: string): string {
  return `thread:${threadId}`;
}
