import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import type { Language } from '../../src/domain/settings';
import { createI18n } from '../../src/i18n/createI18n';
import type { SampleGroups, SampleNotes } from '../platform/createSamplePlatform';
import type { Fault, FaultScope } from '../platform/simulator/faults';
import type { PhoneHandle } from '../preview/PhoneHandle';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview's phone page as a user does, in either language. */
export class PhoneDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  /** The last visible control whose name starts with `name`. A dialog's comes after a screen's. */
  findControl(name: string, role: Role = 'button'): Locator {
    const pattern = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
    return this.page.getByRole(role, { name: pattern }).last();
  }

  tap(name: string, role?: Role): Promise<void> {
    return this.findControl(name, role).click();
  }

  goBack(): Promise<void> {
    return this.tap(this.t('common.back'));
  }

  fillField(label: string, text: string): Promise<void> {
    return this.findControl(label, 'textbox').fill(text);
  }

  waitForText(text: string): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Holds `text` in front of the camera until the app has read it. */
  async scanCode(text: string): Promise<void> {
    await this.page.waitForFunction(code => window.eftase.scanCode(code), text);
  }

  /** Delivers `text` in one camera frame, as soon as the camera is active. */
  async showFrame(text: string): Promise<void> {
    await this.page.waitForFunction(code => window.eftase.services.camera.showCodes([code]), text);
  }

  getNoteUrl(name: keyof SampleNotes): Promise<string> {
    return this.page.evaluate(key => window.eftase.notes[key].printedUrl, name);
  }

  async openNote(name: keyof SampleNotes): Promise<void> {
    await this.scanCode(await this.getNoteUrl(name));
    await this.findControl(this.t('common.back')).waitFor();
  }

  async openGroup(name: keyof SampleGroups): Promise<void> {
    await this.scanCode(await this.page.evaluate(key => window.eftase.groups[key].qrUrl, name));
    await this.findControl(this.t('common.back')).waitFor();
  }

  async switchAccount(login: keyof PhoneHandle['companies']): Promise<void> {
    const label = await this.page.evaluate(key => window.eftase.companies[key].name, login);
    await this.page
      .getByRole('button', { name: this.t('scan.activeAccount', { label: '' }) })
      .click();
    await this.tap(label, 'radio');
    await this.findControl(this.t('scan.activeAccount', { label })).waitFor();
  }

  async addFault(fault: Fault, scope: FaultScope = {}): Promise<void> {
    await this.page.evaluate(
      rule => {
        window.eftase.simulator.addFault(rule.fault, rule.scope);
      },
      { fault, scope },
    );
  }

  clearFaults(): Promise<void> {
    return this.page.evaluate(() => window.eftase.simulator.clearFaults());
  }

  restartApp(): Promise<void> {
    return this.page.evaluate(() => window.eftase.restartApp());
  }
}
