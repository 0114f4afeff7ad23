import {readFile} from 'node:fs/promises';

import type {FrameLocator, Locator, Page} from '@playwright/test';
import axe from 'axe-core';

import type {PhoneId} from '../../../dev/browser/bench/Bench';
import {Panel} from './Panel';

/** One phone: its card on the bench, and its frame. */
export class PhonePanel extends Panel {
  readonly screen: FrameLocator;
  /** The displayed notifications, newest first. Each has an "Open" button. */
  readonly notifications: Locator;
  private readonly page: Page;
  private readonly id: PhoneId;

  constructor(page: Page, id: PhoneId, title: string) {
    super(page, title);
    this.page = page;
    this.id = id;
    this.screen = page.locator(`iframe[name=${id}]`).contentFrame();
    this.notifications = this.card
      .getByRole('list', {name: 'Notifications', exact: true})
      .getByRole('listitem');
  }

  listScheduledNotifications() {
    return this.page.evaluate(id => {
      const phone = window.lidwellBench!.state.getState().phones[id]!;
      return phone.notificationCenter.state
        .getState()
        .pending.map(({at, title, body}) => ({at, title, body}));
    }, this.id);
  }

  /** Downloads the file that the app shared last. */
  async downloadSharedFile(): Promise<{name: string; content: string}> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.card.getByRole('button', {name: 'Download'}).last().click(),
    ]);
    return {
      name: download.suggestedFilename(),
      content: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Lists axe-core's serious and critical findings on the current screen. */
  async listAccessibilityViolations(): Promise<string[]> {
    const frame = this.page.frame(this.id)!;
    await frame.evaluate(axe.source);
    const {violations} = await frame.evaluate<axe.AxeResults>('axe.run()');
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(
          ({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`,
        ),
      );
  }
}
