import type { paths } from '@/contract/api.gen';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The contract's paths that have the given method. */
export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type PathOption<Operation> = Operation extends { parameters: { path: infer Path } }
  ? { path: Path }
  : { path?: never };
type QueryOption<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? { query?: Query }
  : never;
type BodyOption<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };
type Options<Operation> = PathOption<Operation> & QueryOption<Operation> & BodyOption<Operation>;

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

/** The options are optional only for an operation without path parameters and body. */
export type OptionArguments<Operation> =
  object extends Options<Operation>
    ? [options?: Options<Operation>]
    : [options: Options<Operation>];

export type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : undefined;

/** A request as plain data, which the queue can store. */
export interface ApiRequest {
  method: HttpMethod;
  url: string;
  query?: object;
  body?: object;
}

/** Builds a request that tsc has checked against the contract. */
export function buildRequest<Method extends HttpMethod, Path extends PathWith<Method>>(
  method: Method,
  pathTemplate: Path,
  ...options: OptionArguments<paths[Path][Method]>
): ApiRequest;
export function buildRequest(
  method: HttpMethod,
  pathTemplate: string,
  ...options: unknown[]
): ApiRequest {
  const {
    path = {},
    query,
    body,
  } = (options[0] ?? {}) as Partial<ApiRequest> & { path?: Record<string, string> };
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  return { method, url, query, body };
}
