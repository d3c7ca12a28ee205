import { configSchema, parseEnvironment } from './config.ts';
import {
  WhatsAppCodeSender,
  whatsAppConfigSchema,
} from './features/accounts/whatsapp-code-sender.ts';
import { createLogger } from './logger.ts';
import { runProcess } from './process.ts';
import { startServer } from './server.ts';

await runProcess(async () => {
  const config = parseEnvironment(configSchema.extend(whatsAppConfigSchema.shape), process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({ config, logger, codeSender: new WhatsAppCodeSender(config) });
  logger.info({ processRole: config.PROCESS_ROLE, port: server.port }, 'Server started');
  return server;
});
