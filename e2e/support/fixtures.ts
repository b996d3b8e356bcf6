import { test as baseTest, expect } from '@playwright/test';
import {
  createFreshController,
  createGateController,
  createSchoolBells,
  createSilentHost,
  createTowerClock,
} from '../../dev/simulator/devices';
import { Simulator } from '../../dev/simulator/Simulator';
import { createI18n, selectLanguage } from '../../src/locales/i18n';
import { AppDriver } from './AppDriver';

// Chromium itself logs each request that a simulated fault breaks.
const NETWORK_LOG_PREFIX = 'Failed to load resource';

export const test = baseTest.extend({
  /** Translates into the language of the current project. */
  t: ({ locale }, provide) => provide(createI18n(selectLanguage(locale.slice(0, 2))).t),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  simulators: async ({}, provide) => {
    const simulators = {
      schoolBells: await new Simulator(createSchoolBells()).start(),
      gateController: await new Simulator(createGateController()).start(),
      towerClock: await new Simulator(createTowerClock()).start(),
      freshController: await new Simulator(createFreshController()).start(),
      silentHost: await new Simulator(createSilentHost()).start(),
    };
    await provide(simulators);
    await Promise.all(Object.values(simulators).map((simulator) => simulator.stop()));
  },

  app: async ({ page, t, simulators }, provide, testInfo) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
        errors.push(message.text());
      }
    });
    await provide(new AppDriver(page, t, simulators, `screenshots/${testInfo.project.name}`));
    expect(errors, 'console errors').toEqual([]);
  },
});
