import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { Session } from '../features/accounts/sessions.ts';

/** `none` ignores the bearer token, `optional` admits guests, `teacher` needs an approved one. */
export type Authentication = 'none' | 'optional' | 'user' | 'teacher';

type SessionFor<Auth extends Authentication> = Auth extends 'none'
  ? null
  : Auth extends 'optional'
    ? Session | null
    : Session;

export interface Route<
  Auth extends Authentication = Authentication,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/courses/:id`. */
  path: string;
  auth: Auth;
  params?: Params;
  query?: Query;
  /** The JSON body. */
  body?: Body;
  /** The largest JSON body. The default is 100 kB. */
  maxBodyBytes?: number;
  /** Content types of a binary body, which the handler reads from `request`. */
  binaryBodyTypes?: string[];
  /** The JSON reply, from which undeclared fields are stripped. Without one, the reply is 204. */
  reply?: Reply;
  /** The content type of a reply that the handler writes to `response`. */
  rawReplyType?: string;
  /** The success status of a JSON reply. The default is 200. */
  status?: 200 | 201;
  /** Error codes beyond COMMON_ERROR_CODES. */
  errorCodes?: string[];
  handler(input: {
    context: Context;
    session: SessionFor<Auth>;
    params: z.output<Params>;
    query: z.output<Query>;
    body: z.output<Body>;
    request: Request;
    response: Response;
  }): Promise<NoInfer<z.input<Reply>>>;
}

/** Declares a route once, for validation, the handler's types and the OpenAPI document. */
export function defineRoute<
  Auth extends Authentication,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Reply extends z.ZodType = z.ZodVoid,
>(route: Route<Auth, Params, Query, Body, Reply>): Route {
  return route;
}
