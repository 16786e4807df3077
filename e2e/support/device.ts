import type { BrowserContext, Locator, Page, Route } from '@playwright/test';

import { getPreviewUrl, resolvePreviewFile } from './preview';
import { delayRepeatedClicks, doubleTap } from './taps';
import type { TestUser } from './users';

const SESSION_KEY = 'firnline.session';
const BLANK_PATH = '/blank';
const NETWORK_ERROR = /^Failed to load resource|^WebSocket connection to .* failed/;

/** Fulfills `route`, unless a concurrent `unroute` has already passed its request to the network. */
async function fulfillRoute(
  route: Route,
  response: Parameters<Route['fulfill']>[0],
): Promise<void> {
  try {
    await route.fulfill(response);
  } catch (error) {
    if (!String(error).includes('Route is already handled')) throw error;
  }
}

function fulfillFromDisk(route: Route): Promise<void> {
  return fulfillRoute(route, { path: resolvePreviewFile(route.request().url()) });
}

/** One phone: a browser context with its own storage and connectivity. */
export class Device {
  /** Uncaught exceptions and console errors, without failed network requests. */
  readonly errors: string[] = [];
  private readonly context: BrowserContext;
  private clickDelayInstallation?: Promise<unknown>;

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {
    this.context = page.context();
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR.test(message.text())) {
        this.errors.push(message.text());
      }
    });
  }

  /** Cold-starts the app at `path`. With `user`, first stores that user's session. */
  async open(path = '/', user?: TestUser): Promise<void> {
    await (this.clickDelayInstallation ??= this.page.addInitScript(delayRepeatedClicks));
    const entries = [['dev.apiUrl', this.apiUrl]];
    if (user) {
      entries.push([SESSION_KEY, JSON.stringify({ token: user.token, user: user.user })]);
    }
    // An empty page of the same origin writes the storage once, and not again on reload.
    await this.page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html' }), {
      times: 1,
    });
    await this.page.goto(BLANK_PATH);
    await this.page.evaluate(
      (values) => {
        Object.assign(localStorage, values);
      },
      Object.fromEntries(entries) as Record<string, string>,
    );
    // Replacing the entry keeps the empty page out of the back history.
    await this.page.evaluate((url) => {
      history.replaceState(null, '', url);
    }, path);
    await this.page.reload();
  }

  /** Cuts the network. The app's own files still load, as they do on a phone. */
  async goOffline(): Promise<void> {
    // Chromium treats a page that is served from disk as public, which needs this to call the API.
    await this.context.grantPermissions(['local-network-access']);
    await this.context.route(`${getPreviewUrl()}/**`, fulfillFromDisk);
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline(false);
    await this.context.unroute(`${getPreviewUrl()}/**`, fulfillFromDisk);
  }

  /** Holds the API requests whose path matches, until the returned function is called. */
  async holdRequests(pathPattern: string | RegExp): Promise<() => void> {
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));
    await this.context.route(this.matchApiPath(pathPattern), async (route) => {
      await released;
      await route.fallback();
    });
    return release;
  }

  /** Answers the API requests whose path matches with an error, until the function is called. */
  async failRequests(
    pathPattern: string | RegExp,
    { status = 500, code = 'internal', message = 'Something went wrong on our side.' } = {},
  ): Promise<() => Promise<void>> {
    const matcher = this.matchApiPath(pathPattern);
    await this.context.route(matcher, (route) =>
      fulfillRoute(route, { status, json: { code, message } }),
    );
    return () => this.context.unroute(matcher);
  }

  /** Taps `target`, and 200 ms later whatever is at the same position. */
  doubleTap(target: Locator): Promise<void> {
    return doubleTap(this.page, target);
  }

  /** Answers the open date picker with YYYY-MM-DD, or the open time picker with HH:mm. */
  async answerPicker(value: string): Promise<void> {
    await this.page.locator('dialog input').fill(value);
    await this.closeStandInDialog();
  }

  /** Returns the text in the open share dialog, and closes the dialog. */
  async readSharedText(): Promise<string> {
    const text = await this.page.locator('dialog textarea').inputValue();
    await this.closeStandInDialog();
    return text;
  }

  private async closeStandInDialog(): Promise<void> {
    await this.page.locator('dialog button[value=done]').click();
    await this.page.locator('dialog').waitFor({ state: 'detached' });
  }

  private matchApiPath(pathPattern: string | RegExp): (url: URL) => boolean {
    return ({ origin, pathname }) =>
      origin === this.apiUrl &&
      (typeof pathPattern === 'string' ? pathname === pathPattern : pathPattern.test(pathname));
  }
}
