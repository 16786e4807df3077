import type { Query, QueryClient, QueryFunctionContext } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { startRecordingETags } from '@/api/etags';
import { RequestBundler } from '@/api/RequestBundler';

import { CheckRound } from './CheckRound';
import { getPulledVersion } from './pullList';
import { syncStates, type SyncState } from './syncState';

/** How long a round collects refetches, which mount and resume within a few renders. */
const ROUND_DELAY_MS = 50;

type RunQuery = (context: QueryFunctionContext) => unknown;

/** Runs the fetches of `keepOffline` queries, and skips those whose responses have not changed. */
export class Revalidator {
  private waitUntilSubscribed = (): Promise<void> => Promise.resolve();
  private readonly fetchedStates = new WeakMap<Query, SyncState>();
  private openRound: CheckRound | undefined;
  private firstLoadBundler: RequestBundler | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly client: ApiClient,
  ) {}

  start(): void {
    const defaults = this.queryClient.getDefaultOptions();
    this.queryClient.setDefaultOptions({
      ...defaults,
      queries: {
        ...defaults.queries,
        // `persister` is TanStack's hook around a query function. It changes the default networkMode.
        persister: (runQuery: RunQuery, context: QueryFunctionContext, query: Query) =>
          query.meta?.retention ? this.fetchData(runQuery, context, query) : runQuery(context),
        networkMode: 'online',
      },
    });
    this.queryClient.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      // What an unobserved query merged into another one, such as the loaded summits, may be evicted.
      if (event.type === 'observerRemoved' && query.meta?.retention === 'observed')
        syncStates.delete(query);
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const fetchedState = event.action.manual ? undefined : this.fetchedStates.get(query);
      syncStates.set(query, fetchedState ?? { listVersion: syncStates.get(query)?.listVersion });
    });
  }

  /** Makes each round wait for the socket, so that no second round must cover the time between. */
  delayRoundsUntil(waitUntilSubscribed: () => Promise<void>): void {
    this.waitUntilSubscribed = waitUntilSubscribed;
  }

  /** Makes the first loads of `always` queries share requests. A sign-in starts a dozen at once. */
  bundleFirstLoads(): void {
    this.firstLoadBundler = new RequestBundler(async (loadUrls) => {
      const { responses = [] } = await this.client.post('/sync', { body: { etags: {}, loadUrls } });
      return responses;
    });
  }

  /** Refetches the matching queries. It lets a download in progress finish, then checks it again. */
  async revalidateQueries(predicate: (query: Query) => boolean): Promise<void> {
    const startedQueries = this.queryClient
      .getQueryCache()
      .findAll({ predicate, fetchStatus: 'fetching' })
      .filter((query) => !this.openRound?.queries.has(query));
    await this.queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
    await this.queryClient.invalidateQueries(
      { predicate: (query) => startedQueries.includes(query) },
      { cancelRefetch: false },
    );
  }

  private async fetchData(
    runQuery: RunQuery,
    context: QueryFunctionContext,
    query: Query,
  ): Promise<unknown> {
    const { signal } = context;
    const state = syncStates.get(query) ?? {};
    const isAddingPage = query.state.fetchMeta?.fetchMore !== undefined;
    const isUnchanged = !isAddingPage && (await this.checkState(query, state));
    if (signal.aborted) throw new Error(`fetch of query ${query.queryHash} was cancelled`);
    if (isUnchanged && syncStates.get(query) === state) {
      this.fetchedStates.set(query, state);
      return query.state.data;
    }

    const isFirstLoad = query.meta?.retention === 'always' && query.state.data === undefined;
    if (isFirstLoad) this.firstLoadBundler?.addSignal(signal);
    const recordedETags = startRecordingETags(signal);
    const data = await runQuery(context);
    const listVersion = getPulledVersion(signal);
    const etags = mergeETags(isAddingPage ? state.etags : {}, recordedETags);
    if (!context.signal.aborted)
      this.fetchedStates.set(query, listVersion ? { listVersion } : { etags });
    return data;
  }

  /** Resolves with whether the server confirms `state`. A pulled list only waits for the round. */
  private async checkState(query: Query, { etags, listVersion }: SyncState): Promise<boolean> {
    if (!etags && !listVersion) return false;
    this.openRound ??= new CheckRound(this.client, this.waitForRoundStart());
    this.openRound.queries.add(query);
    if (etags) return this.openRound.isUnchanged(etags);
    await this.openRound.start;
    return false;
  }

  private async waitForRoundStart(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, ROUND_DELAY_MS));
    await this.waitUntilSubscribed();
    this.openRound = undefined;
  }
}

/** Returns `undefined` unless every part of the data has an ETag. */
function mergeETags(
  keptETags: SyncState['etags'],
  recordedETags: ReadonlyMap<string, string | undefined>,
): SyncState['etags'] {
  if (!keptETags || recordedETags.size === 0) return undefined;
  const etags = { ...keptETags };
  for (const [url, etag] of recordedETags) {
    if (etag === undefined) return undefined;
    etags[url] = etag;
  }
  return etags;
}
