import type { Schemas } from './types';

type BundledResponse = Schemas['ResourceResponse'];
type FetchResponses = (urls: string[]) => Promise<BundledResponse[]>;

/** How long a bundle collects requests: from the first screen to the background tasks after it. */
const COLLECTION_DELAY_MS = 200;
/** The limit of `ResourceCheck.loadUrls`. */
const MAX_URL_COUNT = 100;

interface Bundle {
  urls: string[];
  responses: Promise<BundledResponse[]>;
}

const bundlersBySignal = new WeakMap<AbortSignal, RequestBundler>();

export function findRequestBundler(signal: AbortSignal | undefined): RequestBundler | undefined {
  return signal && bundlersBySignal.get(signal);
}

/** Joins the GET requests that start together into one, since headers outweigh most bodies. */
export class RequestBundler {
  private openBundle: Bundle | undefined;

  constructor(private readonly fetchResponses: FetchResponses) {}

  /** Bundles the GET requests made with `signal` from now on. */
  addSignal(signal: AbortSignal): void {
    bundlersBySignal.set(signal, this);
  }

  /** Resolves with `undefined` when `url` needs a request of its own, which also reports its error. */
  async findResponse(url: string): Promise<BundledResponse | undefined> {
    const { urls, responses } = (this.openBundle ??= this.createBundle());
    if (urls.length === MAX_URL_COUNT) return undefined;
    urls.push(url);
    return (await responses).find((response) => response.url === url);
  }

  private createBundle(): Bundle {
    const urls: string[] = [];
    return { urls, responses: this.sendBundle(urls).catch(() => []) };
  }

  private async sendBundle(urls: string[]): Promise<BundledResponse[]> {
    await new Promise((resolve) => setTimeout(resolve, COLLECTION_DELAY_MS));
    this.openBundle = undefined;
    return urls.length > 1 ? this.fetchResponses(urls) : [];
  }
}
