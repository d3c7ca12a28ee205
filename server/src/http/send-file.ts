import type { Response } from 'express';

/** Sends a stored file, with range support. `headers` apply only when the file is found. */
export function sendFile(
  response: Response,
  filePath: string,
  headers: Record<string, string> = {},
): Promise<void> {
  return new Promise((resolve, reject) => {
    // `dotfiles` admits a MEDIA_DIRECTORY below a hidden directory.
    response.sendFile(filePath, { dotfiles: 'allow', headers }, (error?: NodeJS.ErrnoException) => {
      const hasClientLeft = error?.code === 'ECONNABORTED' || error?.syscall === 'write';
      if (error && !hasClientLeft) reject(error);
      else resolve();
    });
  });
}
