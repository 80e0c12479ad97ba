import {
  type AxiosInstance,
  type AxiosRequestConfig,
  create as createAxios,
  isAxiosError,
} from 'axios';

import type { paths, Problem, StoredFile } from '@/contract/api.gen';
import type { RemoteSource } from '@/device/adapters';
import { AppError, type ErrorDetails } from '@/domain/errors';

import {
  type ApiRequest,
  buildRequest,
  type HttpMethod,
  type OptionArguments,
  type PathWith,
  type ResponseBody,
} from './request';

const REQUEST_TIMEOUT_MS = 15_000;
/** Enough for 25 MB at 350 kbit/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

interface Credentials {
  token: string;
  /** Called when the server no longer accepts the token. */
  onExpired?: () => void;
}

/** Calls the server as one session, or anonymously. Every failure is an AppError. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly headers: Record<string, string>;

  constructor(
    private readonly baseUrl: string,
    private readonly credentials?: Credentials,
  ) {
    this.headers = credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
    this.http = createAxios({
      baseURL: baseUrl,
      headers: this.headers,
      timeout: REQUEST_TIMEOUT_MS,
    });
  }

  callOperation<Method extends HttpMethod, Path extends PathWith<Method>>(
    method: Method,
    pathTemplate: Path,
    ...options: OptionArguments<paths[Path][Method]>
  ): Promise<ResponseBody<paths[Path][Method]>> {
    return this.sendRequest(buildRequest(method, pathTemplate, ...options));
  }

  sendRequest<Result>({ method, url, query, body }: ApiRequest): Promise<Result> {
    return this.executeRequest({ method, url, params: query, data: body });
  }

  /** onProgress receives the fraction sent, from 0 to 1. */
  uploadFile(part: Blob, onProgress: (fraction: number) => void): Promise<StoredFile> {
    const form = new FormData();
    form.append('file', part);
    return this.executeRequest({
      method: 'post',
      url: '/files',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
  }

  /** The address and headers with which an image view or a download reaches an API path. */
  buildRemoteSource(path: string): RemoteSource {
    return { uri: this.baseUrl + path, headers: this.headers };
  }

  private async executeRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    try {
      return (await this.http.request<Result>(config)).data;
    } catch (error) {
      const details = readErrorDetails(error);
      // A wrong phone code is a 401 too, so the code decides and not the status.
      if (details.code === 'unauthorized') this.credentials?.onExpired?.();
      throw new AppError(details);
    }
  }
}

function readErrorDetails(error: unknown): ErrorDetails {
  // A proxy's error response has no problem details.
  if (!isAxiosError<Partial<Problem> | undefined>(error) || !error.response)
    return { code: 'network' };
  const { status, data: problem, headers } = error.response;
  return {
    code: problem?.code ?? (status >= 500 ? 'unavailable' : 'unknown'),
    fieldError: problem?.errors?.[0],
    status,
    retryAfterMs: 1000 * (Number(headers['retry-after']) || 0),
  };
}
