import type {Locator, Page} from '@playwright/test';

/** A card of the bench. Controls are named by their visible labels. */
export class Panel {
  readonly card: Locator;

  constructor(page: Page, title: string) {
    this.card = page.getByRole('region', {name: title, exact: true});
  }

  /** `value` is a boolean for a switch, a number for a slider, or the label of an option. */
  async setControl(
    label: string,
    value: boolean | number | string,
  ): Promise<void> {
    await this.expandSettings();
    const control = this.card.getByLabel(label, {exact: true});
    if (typeof value === 'boolean') {
      await control.setChecked(value);
    } else if (typeof value === 'number') {
      await control.fill(String(value));
    } else {
      await control.selectOption({label: value});
    }
  }

  async pressButton(name: string): Promise<void> {
    await this.expandSettings();
    await this.card.getByRole('button', {name, exact: true}).click();
  }

  private async expandSettings(): Promise<void> {
    await this.card.waitFor();
    await this.card
      .locator('details', {hasNotText: 'Scheduled notifications'})
      .evaluateAll(sections =>
        sections.forEach(section => section.toggleAttribute('open', true)),
      );
  }
}
