import { expect, type JSHandle, type Locator, type Page } from '@playwright/test';

import type { PreviewControls } from '../../dev/preview/previewControls';
import type { RootRoutes, TabRoutes } from '../../src/shared/routes';
import type { TestUser } from './testServer';

/** Longer than the time for which the scanner ignores a code that stays in view. */
const OUT_OF_VIEW_MS = 2_500;

/** The app in one browser context, with the controls of its fake devices. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Loads the app, or kills and restarts it. Stored data survives, and the fakes are reset. */
  async launch({ isOnline = true } = {}): Promise<void> {
    await this.page.goto(`/?panel=off${isOnline ? '' : '&network=off'}`);
    await this.page.waitForFunction(() => globalThis.previewControls?.app.getState().accounts);
  }

  /** Runs `callback` in the page. It cannot use the test's variables, so pass those as `argument`. */
  async control<Result, Argument = undefined>(
    callback: (controls: PreviewControls, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const handle: JSHandle = await this.page.waitForFunction(() => globalThis.previewControls);
    // Playwright's type for the argument unwraps handles, which an unresolved generic cannot satisfy.
    return handle.evaluate(callback as (controls: PreviewControls, argument: unknown) => Result, argument);
  }

  /** Signs in without the form, and waits for the first sync. */
  async signIn({ email, password }: TestUser): Promise<void> {
    await this.control(
      ({ app }, login) => app.getState().accounts?.signInWithPassword(login.email, login.password),
      { email, password },
    );
    await this.waitForNavigator();
  }

  /** Opens a screen without the taps that lead to it. */
  async navigate<Name extends keyof RootRoutes>(name: Name, params?: RootRoutes[Name]): Promise<void> {
    await this.waitForNavigator();
    await this.control(({ app }, route) => app.getState().navigate?.(route.name, route.params), {
      name,
      params,
    });
  }

  async openTab(name: keyof TabRoutes): Promise<void> {
    await this.navigate('Tabs', { screen: name });
  }

  /** Holds a label in front of the open camera, as a new read even when it repeats the last one. */
  async scanCode(code: string): Promise<void> {
    await this.page.waitForFunction(() => globalThis.previewControls?.camera.isActive.get());
    await this.control(({ clock }, durationMs) => clock.advance(durationMs), OUT_OF_VIEW_MS);
    await this.control(({ camera }, text) => camera.presentCode(text), code);
  }

  async tapNfcTag(uid: string): Promise<void> {
    await this.page.waitForFunction(() => globalThis.previewControls?.nfc.isReading.get());
    await this.control(({ clock }, durationMs) => clock.advance(durationMs), OUT_OF_VIEW_MS);
    await this.control(({ nfc }, text) => nfc.tapTag(text), uid);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.control(({ network }, value) => network.set(value), isOnline);
  }

  /** Matches visible text only, because the screens beneath the top one stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  private async waitForNavigator(): Promise<void> {
    await expect.poll(() => this.control(({ app }) => app.getState().navigate !== null)).toBe(true);
  }
}
