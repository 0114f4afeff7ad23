import {join} from 'node:path';

import {expect} from '@playwright/test';

import type {PhonePanel} from './PhonePanel';

/** Runs in the phone's frame. Lists targets below 48 points, and text that is cut off or leaves the screen. */
const listLayoutFaults = (body: HTMLElement) => {
  const isInHorizontalScroller = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  const faults = [];
  for (const element of body.querySelectorAll(
    '[role=button], [role=tab], [role=radio], [role=checkbox], input, textarea, [dir=auto]',
  )) {
    const {left, right, width, height} = element.getBoundingClientRect();
    const label = element.getAttribute('aria-label') ?? element.textContent;
    if (width === 0) {
      continue;
    }
    if (
      element.matches(
        '[role=button], [role=tab], [role=radio], [role=checkbox], input, textarea',
      )
    ) {
      if (Math.round(Math.min(width, height)) < 48) {
        faults.push(`small target: ${label}`);
      }
    } else if (
      element.scrollWidth > width + 1 ||
      element.scrollHeight > height + 3
    ) {
      faults.push(`clipped text: ${label}`);
    }
    if (
      (left < -1 || right > innerWidth + 1) &&
      !isInHorizontalScroller(element)
    ) {
      faults.push(`outside the screen: ${label}`);
    }
  }
  return faults;
};

const saveFullScreenshot = async (panel: PhonePanel, path: string) => {
  const hiddenHeight = await panel.screen.locator('body').evaluate(body => {
    const scrollers = [
      ...(body.querySelector('[role=dialog]') ?? body).querySelectorAll('div'),
    ].filter(
      element =>
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden=true]'),
    );
    return Math.max(
      0,
      ...scrollers.map(element => element.scrollHeight - element.clientHeight),
    );
  });
  const iframe = panel.screen.owner();
  const page = iframe.page();
  const viewport = page.viewportSize();
  const {width, height} = await iframe.boundingBox();
  const fullHeight = Math.ceil(height + hiddenHeight);
  await page.setViewportSize({
    ...viewport,
    height: Math.max(viewport.height, fullHeight),
  });
  await iframe.evaluate(
    (element, style) => element.setAttribute('style', style),
    `position: fixed; inset: 0; z-index: 99; width: ${width}px; height: ${fullHeight}px`,
  );
  await waitForSheet(panel);
  await iframe.screenshot({path, style: 'header {visibility: hidden}'});
  await iframe.evaluate(element => element.removeAttribute('style'));
  await page.setViewportSize(viewport);
};

/** A trial click waits until the sheet has stopped sliding. */
const waitForSheet = async ({screen}: PhonePanel) => {
  if (await screen.getByRole('dialog').isVisible()) {
    await screen
      .getByRole('dialog')
      .getByRole('heading')
      .first()
      .click({trial: true});
  }
};

/** Checks the current screen's accessibility and layout. Saves a screenshot if SCREENSHOT_DIRECTORY is set. */
export const auditScreen = async (panel: PhonePanel, name: string) => {
  await expect(
    panel.screen.getByRole('progressbar', {name: 'Loading'}),
  ).toHaveCount(0);
  await waitForSheet(panel);
  if (process.env.SCREENSHOT_DIRECTORY) {
    await saveFullScreenshot(
      panel,
      join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`),
    );
  }
  expect.soft(await panel.listAccessibilityViolations(), name).toEqual([]);
  expect
    .soft(await panel.screen.locator('body').evaluate(listLayoutFaults), name)
    .toEqual([]);
};
