import sharp from 'sharp';

export function createPng(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'purple' } })
    .png()
    .toBuffer();
}

/** Uploads a small image as `user` and returns its key. */
export async function uploadImage(user, purpose) {
  const response = await user.api
    .post(`/images?purpose=${purpose}`)
    .type('image/png')
    .send(await createPng())
    .expect(201);
  return response.body.key;
}
