import type { Query } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';

/** The limit of `ResourceCheck.etags`. */
const MAX_URL_COUNT = 100;

/** The refetches that start together, and share one `POST /sync`. */
export class CheckRound {
  readonly queries = new Set<Query>();
  private readonly etagsByUrl = new Map<string, string>();
  private changedUrls: Promise<Set<string>> | undefined;

  /** The round takes queries until `start` resolves. */
  constructor(
    private readonly client: ApiClient,
    readonly start: Promise<void>,
  ) {}

  /** Resolves with whether the server still answers each URL with its ETag in `etags`. */
  async isUnchanged(etags: Record<string, string>): Promise<boolean> {
    const entries = Object.entries(etags);
    for (const [url, etag] of entries) this.etagsByUrl.set(url, etag);
    this.changedUrls ??= this.start.then(() => this.fetchChangedUrls());
    const changedUrls = await this.changedUrls;
    return entries.every(
      ([url, etag]) => this.etagsByUrl.get(url) === etag && !changedUrls.has(url),
    );
  }

  private async fetchChangedUrls(): Promise<Set<string>> {
    const entries = [...this.etagsByUrl];
    const changedUrls: string[] = [];
    try {
      for (let index = 0; index < entries.length; index += MAX_URL_COUNT) {
        const etags = Object.fromEntries(entries.slice(index, index + MAX_URL_COUNT));
        changedUrls.push(...(await this.client.post('/sync', { body: { etags } })).changedUrls);
      }
    } catch (error) {
      // When the server fails at the check, each query's own request may still succeed.
      if (error instanceof ApiError && error.status !== 401) return new Set(this.etagsByUrl.keys());
      throw error;
    }
    return new Set(changedUrls);
  }
}
