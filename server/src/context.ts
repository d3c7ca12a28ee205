import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { CodeSender } from './features/accounts/code-sender.ts';
import type { PushSender } from './features/notifications/push-sender.ts';
import type { SocketServer } from './realtime/socket-server.ts';

/** What routes, socket events and jobs depend on. One instance exists for each process. */
export interface Context {
  config: Config;
  pool: Pool;
  logger: Logger;
  io: SocketServer;
  codeSender: CodeSender;
  pushSender?: PushSender;
}
