// SQL expressions for the image whose key is `keySql`. Both are NULL when the key is.

export function buildImageUrlSql(keySql: string): string {
  return `'/images/' || ${keySql}`;
}

/** The width divided by the height. */
export function buildAspectRatioSql(keySql: string): string {
  return `(SELECT width::float8 / height FROM images WHERE key = ${keySql})`;
}
