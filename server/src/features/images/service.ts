import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Context } from '../../context.ts';
import { type Database, executeStatement, queryOptionalRow } from '../../database/query.ts';
import { ApiError } from '../../http/errors.ts';
import { getImagePath } from './files.ts';
import type { Image, ImagePurpose } from './schemas.ts';

const MAX_SIDE_PIXELS: Record<ImagePurpose, number> = { cover: 1024, question: 1600, chat: 2048 };
const MAX_INPUT_PIXELS = 64_000_000;

/** Applies the orientation and drops all metadata, including location. */
async function encodeImage(
  bytes: Buffer,
  purpose: ImagePurpose,
): Promise<{ data: Buffer; info: { width: number; height: number } }> {
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' });
    const { format } = await image.metadata();
    if (format !== 'jpeg' && format !== 'png') throw new Error(`format=${format}`);
    const side = MAX_SIDE_PIXELS[purpose];
    return await image
      .autoOrient()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .webp({ quality: 82 })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    const reason = (error as Error).message;
    throw new ApiError(
      400,
      'image_invalid',
      `Body must be a JPEG or PNG of at most ${MAX_INPUT_PIXELS} pixels (${reason})`,
    );
  }
}

export async function storeImage(
  context: Context,
  ownerId: string,
  purpose: ImagePurpose,
  bytes: Buffer,
): Promise<Image> {
  const { data, info } = await encodeImage(bytes, purpose);
  const key = randomUUID();
  // The row comes first, so a failed write leaves a row for cleanup and never an untracked file.
  await executeStatement(
    context.pool,
    'INSERT INTO images (key, owner_id, purpose, width, height) VALUES ($1, $2, $3, $4, $5)',
    [key, ownerId, purpose, info.width, info.height],
  );
  const imagePath = getImagePath(context.config, key);
  await mkdir(path.dirname(imagePath), { recursive: true });
  await writeFile(imagePath, data);
  return { key, width: info.width, height: info.height };
}

/** Throws a 400 unless `ownerId` uploaded every one of `keys` for `purpose`. */
export async function requireOwnImages(
  database: Database,
  ownerId: string,
  purpose: ImagePurpose,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  const unknownImage = await queryOptionalRow<{ key: string }>(
    database,
    `SELECT unnest($1::uuid[]) AS key
     EXCEPT SELECT key FROM images WHERE key = ANY($1) AND owner_id = $2 AND purpose = $3`,
    [keys, ownerId, purpose],
  );
  if (unknownImage) {
    const { key } = unknownImage;
    throw new ApiError(400, 'image_unknown', `key=${key} is not your ${purpose} image`, { key });
  }
}
