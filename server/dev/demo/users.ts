import type { Pool } from 'pg';
import { executeStatement } from '../../src/database/query.ts';
import type { FakeCodeSender } from '../fake-code-sender.ts';
import { type ApiClient, createApiClient } from './api-client.ts';

export interface DemoServer {
  url: string;
  pool: Pool;
  codeSender: FakeCodeSender;
}

export interface DemoUser extends ApiClient {
  id: string;
  token: string;
}

interface Profile {
  phone: string;
  displayName: string;
}

export async function signUpStudent(server: DemoServer, profile: Profile): Promise<DemoUser> {
  const { phone, displayName } = profile;
  const guest = createApiClient(server.url);
  await guest.request('POST', '/auth/send-code', { phone });
  const { token } = await guest.request<{ token: string }>('POST', '/auth/verify', {
    phone,
    code: server.codeSender.getLastCode(phone),
    platform: 'android',
  });
  const client = createApiClient(server.url, token);
  const { id } = await client.request('PATCH', '/me', { displayName });
  return { ...client, id, token };
}

export async function signUpTeacher(server: DemoServer, profile: Profile): Promise<DemoUser> {
  const teacher = await signUpStudent(server, profile);
  await executeStatement(
    server.pool,
    "UPDATE users SET role = 'teacher', teacher_status = 'approved' WHERE phone = $1",
    [profile.phone],
  );
  return teacher;
}
