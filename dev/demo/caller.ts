import { createApi, type Api } from '@duckrow/frontend/src/api/api';
import { photograph } from './pictures/photograph';

/** One person's calls to the real API, made as the app makes them. */
export class Caller {
  private readonly api: Api;
  private photosTaken = 0;

  constructor(url: string, token: string | null) {
    this.api = createApi({ url, adapter: 'fetch' }, token);
  }

  get<Answer>(url: string): Promise<Answer> {
    return this.api<Answer>({ method: 'GET', url });
  }

  post<Answer = void>(url: string, data: object = {}): Promise<Answer> {
    return this.api<Answer>({ method: 'POST', url, data });
  }

  patch(url: string, data: object): Promise<void> {
    return this.api({ method: 'PATCH', url, data });
  }

  /** Resolves to the server's path for the file. */
  async upload(bytes: Buffer): Promise<string> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(bytes)]), 'upload');
    const { path } = await this.post<{ path: string }>('/media', form);
    return path;
  }

  async uploadPhotoOf(scene: string): Promise<string> {
    this.photosTaken += 1;
    return this.upload(await photograph(scene, this.photosTaken));
  }
}
