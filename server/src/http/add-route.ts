import { promisify } from 'node:util';
import express, { type Express, type Request } from 'express';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { authenticateToken, type Session } from '../features/accounts/sessions.ts';
import { ApiError, parseInput } from './errors.ts';
import type { Authentication, Route } from './route.ts';

const DEFAULT_MAX_BODY_BYTES = 100_000;

async function authenticateRequest(
  context: Context,
  request: Request,
  auth: Authentication,
): Promise<Session | null> {
  const header = request.headers.authorization;
  if (auth === 'none' || (auth === 'optional' && !header)) return null;
  const session = await authenticateToken(context.pool, header?.replace(/^Bearer /i, ''));
  if (auth === 'teacher' && session.role !== 'teacher') {
    throw new ApiError(403, 'teacher_required', `userId=${session.userId} is not a teacher`);
  }
  return session;
}

export function addRoute(app: Express, context: Context, route: Route): void {
  const readJsonBody = promisify(
    // By default, a body of another Content-Type would be skipped and then pass as `{}`.
    express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES, type: () => true }),
  );
  const replySchema = route.reply && z.compile(route.reply);

  app[route.method](route.path, async (request, response) => {
    // Authentication comes first, so a guest cannot make the server parse a large body.
    const session = await authenticateRequest(context, request, route.auth);
    if (route.body) await readJsonBody(request, response);

    const result = await route.handler({
      context,
      session,
      params: route.params ? parseInput(route.params, request.params) : {},
      query: route.query ? parseInput(route.query, request.query) : {},
      body: route.body && parseInput(route.body, request.body ?? {}),
      request,
      response,
    });

    if (replySchema) response.status(route.status ?? 200).json(replySchema.parse(result));
    else if (!route.rawReplyType) response.status(204).end();
  });
}
