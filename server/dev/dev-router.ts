import cors from 'cors';
import { Router } from 'express';
import { ApiError } from '../src/http/errors.ts';
import type { FakeCodeSender } from './fake-code-sender.ts';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.[\d.]+)$/;
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Lets the browser preview call the API, and lets loopback clients read sign-in codes. */
export function createDevRouter(codeSender: FakeCodeSender): Router {
  const router = Router();
  router.use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 600 }), (_request, response, next) => {
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  });

  router.get('/dev/sign-in-code', (request, response) => {
    if (!LOOPBACK_ADDRESS.test(request.socket.remoteAddress ?? '')) {
      throw new ApiError(403, 'forbidden', 'Sign-in codes are served to loopback clients only');
    }
    // An unescaped "+" in a query string arrives as a space.
    const phone = String(request.query.phone).replace(/^ /, '+');
    const code = codeSender.getLastCode(phone);
    if (!code) throw new ApiError(404, 'not_found', `No code was sent to phone=${phone}`);
    response.json({ code });
  });
  return router;
}
