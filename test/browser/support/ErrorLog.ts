import type {Page} from '@playwright/test';

/** Collects the console errors and uncaught errors of a page and its frames. */
export class ErrorLog {
  private readonly entries: {text: string; url: string}[] = [];
  private readonly allowedRequestPaths: string[] = [];
  private readonly allowedMessages: string[] = [];

  constructor(page: Page) {
    page.on('pageerror', error =>
      this.entries.push({text: error.stack ?? error.message, url: ''}),
    );
    page.on('console', message => {
      if (message.type() === 'error') {
        this.entries.push({text: message.text(), url: message.location().url});
      }
    });
  }

  /** Chromium logs each failed request as an error. This permits those whose URL contains `path`. */
  allowFailedRequests(path: string): void {
    this.allowedRequestPaths.push(path);
  }

  allowErrors(message: string): void {
    this.allowedMessages.push(message);
  }

  listUnexpectedErrors(): string[] {
    return this.entries
      .filter(
        ({text}) =>
          !this.allowedMessages.some(message => text.includes(message)),
      )
      .filter(
        ({text, url}) =>
          !text.startsWith('Failed to load resource') ||
          !this.allowedRequestPaths.some(path => url.includes(path)),
      )
      .map(({text, url}) => `${text} ${url}`);
  }
}
