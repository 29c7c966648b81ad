import createClient, { type Client } from 'openapi-fetch';
import type { ErrorResponse, paths } from '@/types/api';
import type { Services } from '../types';
import { ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Every call rejects with an `ApiError` unless the answer is a 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  services: Pick<Services, 'apiUrl' | 'fetch'>;
  /** Sent as `X-Business-Id`. */
  businessId: string | null;
  getToken(): string | null;
  /** Sees each refusal of the current session before the caller does. */
  onRefusal(error: ApiError): void;
}

/** The timeout covers the body too, which a weak connection can stall after the headers. */
async function fetchWithTimeout(services: ApiClientOptions['services'], request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await services.fetch(request, { signal: controller.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status });
  } catch {
    throw new ApiError('offline');
  } finally {
    clearTimeout(timer);
  }
}

async function readRefusal(response: Response): Promise<ApiError> {
  // A proxy's own error page is not JSON.
  const body: Partial<ErrorResponse> | null = await response.json().catch(() => null);
  return new ApiError(body?.code ?? 'service_unavailable', body?.details);
}

export function createApiClient({ services, businessId, getToken, onRefusal }: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    if (businessId) request.headers.set('X-Business-Id', businessId);

    const response = await fetchWithTimeout(services, request);
    const refusal = response.ok ? null : await readRefusal(response);
    if (getToken() !== token) throw new ApiError('session_changed');
    if (!refusal) return response;
    onRefusal(refusal);
    throw refusal;
  }

  return createClient<paths>({ baseUrl: services.apiUrl, fetch: sendRequest });
}

/** The body of a successful call: `api.GET('/me').then(getData)`. */
export function getData<Data>({ data }: { data?: Data }): Data {
  if (data === undefined) throw new ApiError('internal_error');
  return data;
}
