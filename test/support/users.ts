import { randomUUID } from 'node:crypto';
import { startSession } from '@/lib/session/store';

export function createUser(overrides = {}) {
  return {
    id: randomUUID(),
    phone: '+9647701234567',
    displayName: 'Zainab Adel',
    role: 'student',
    teacherStatus: 'none',
    locale: 'en',
    theme: 'system',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Starts a session whose token is `token-<id>`. Pass an earlier user to sign them in again. */
export async function signIn(overrides = {}) {
  const user = createUser(overrides);
  await startSession(`token-${user.id}`, user);
  return user;
}

export function signInTeacher() {
  return signIn({ displayName: 'Haider Kadhim', role: 'teacher', teacherStatus: 'approved' });
}
