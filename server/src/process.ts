import type { RunningServer } from './server.ts';
import { StartupError } from './startup-error.ts';

/** Runs an entry point: prints a start-up failure, and stops the server on SIGINT or SIGTERM. */
export async function runProcess(start: () => Promise<RunningServer>): Promise<void> {
  try {
    const server = await start();
    let stopping: Promise<void> | undefined;
    const stopOnce = (): void => {
      stopping ??= server.stop().then(() => process.exit(0));
    };
    process.on('SIGINT', stopOnce);
    process.on('SIGTERM', stopOnce);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
