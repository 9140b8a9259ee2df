import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { API_URL } from './environment';
import { Phone } from './phone';
import {
  createTestServer,
  type Company,
  type CompanySpec,
  type TestServer,
  type TestUser,
} from './testServer';

interface Fixtures {
  /** Option: the records of `company`. */
  companySpec: CompanySpec | 'demo';
  /** Option: the user who is signed in on `phone`. */
  userKey: string;
  server: TestServer;
  /** A new company for each test. */
  company: Company;
  /** The app on Sign-in. */
  signedOutPhone: Phone;
  /** `signedOutPhone` after sign-in and the first sync. */
  phone: Phone;
  /** Opens another phone, with its own storage, and signs `user` in. */
  openPhone: (user: TestUser) => Promise<Phone>;
  /** The uncaught errors of all phones. Any that remain at the end fail the test. */
  pageErrors: Error[];
}

async function launchPhone(page: Page, pageErrors: Error[]): Promise<Phone> {
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.addInitScript((apiUrl) => {
    globalThis.previewSettings = { apiUrl };
  }, API_URL);
  const phone = new Phone(page);
  await phone.launch();
  return phone;
}

export const test = base.extend<Fixtures>({
  companySpec: [{}, { option: true }],
  userKey: ['lead', { option: true }],
  server: ({ request }, provide) => provide(createTestServer(request)),
  company: async ({ server, companySpec, timezoneId }, provide) =>
    provide(
      await (companySpec === 'demo'
        ? server.createDemoCompany(timezoneId)
        : server.createCompany(companySpec)),
    ),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },
  signedOutPhone: async ({ page, pageErrors }, provide) => provide(await launchPhone(page, pageErrors)),
  phone: async ({ signedOutPhone, company, userKey }, provide) => {
    await signedOutPhone.signIn(company.getUser(userKey));
    await provide(signedOutPhone);
  },
  openPhone: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user) => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = await launchPhone(await context.newPage(), pageErrors);
      await phone.signIn(user);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
