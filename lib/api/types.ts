import type { components, paths } from '@/types/api';

export type Schemas = components['schemas'];
export type User = Schemas['User'];
export type ErrorCode = Schemas['ErrorCode'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for method `M`. */
export type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<M extends Method, Path> = Path extends keyof paths ? paths[Path][M] : never;

type BodyOption<Op> = Op extends { requestBody: { content: infer Content } }
  ? Content extends { 'application/json': infer Body }
    ? { body: Body }
    : { body: Uint8Array; contentType: keyof Content }
  : { body?: never };

/** The `path`, `query` and `body` of an operation. */
export type RequestInput<M extends Method, Path> =
  Operation<M, Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'> & BodyOption<Operation<M, Path>>
    : never;

type ContentOf<Response> = Response extends { content: infer Content }
  ? Content[keyof Content]
  : void;

/** The success reply of an operation. */
export type Reply<M extends Method, Path> =
  Operation<M, Path> extends { responses: infer Responses }
    ? ContentOf<Responses[keyof Responses & (200 | 201 | 204)]>
    : never;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
