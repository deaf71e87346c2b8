import { SECOND } from '@duckrow/domain/time/instants';
import axios from 'axios';
import type { Services } from '../services/services';
import { Failure, failureOfAnswer } from './failure';

const TIMEOUT = 15 * SECOND;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: object;
  data?: object;
  headers?: Record<string, string>;
  /** How long the server has been asked to hold its answer, in milliseconds. */
  heldFor?: number;
  signal?: AbortSignal;
}

/** Resolves to the body of a successful answer, and otherwise rejects with a `Failure`. */
export type Api = <Answer = void>(request: ApiRequest) => Promise<Answer>;

export function bearerHeader(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function mediaUrl(server: Services['server'], path: string): string {
  return `${server.url}/media/${encodeURIComponent(path)}`;
}

export function createApi(server: Services['server'], token: string | null): Api {
  return async <Answer>({ heldFor = 0, signal, headers, ...request }: ApiRequest) => {
    const call = new AbortController();
    const giveUp = (): void => call.abort();
    let timer = setTimeout(giveUp, TIMEOUT + heldFor);
    signal?.addEventListener('abort', giveUp);

    // The timeout counts silence, so a large photo still gets through on a slow connection.
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(giveUp, TIMEOUT);
    };

    const answer = await axios
      .request<Answer>({
        ...request,
        baseURL: server.url,
        adapter: server.adapter,
        headers: { ...bearerHeader(token), ...headers },
        signal: call.signal,
        onUploadProgress: request.data instanceof FormData ? restartTimer : undefined,
        validateStatus: null,
      })
      .catch(() => {
        throw new Failure(call.signal.aborted ? 'timed-out' : 'unreachable');
      })
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', giveUp);
      });

    if (answer.status >= 300) throw failureOfAnswer(answer.status, answer.data);
    // A hotel's Wi-Fi answers 200 with its sign-in page, which must not pass for a saved write.
    if (answer.status !== 204 && typeof answer.data !== 'object') throw new Failure('unreachable');
    return answer.data;
  };
}
