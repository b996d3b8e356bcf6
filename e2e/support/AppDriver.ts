import { expect } from '@playwright/test';
import { checkScreen } from './screenChecks';

/** Runs in the page. A spinner never stops, so the wait ends after `maxFrameCount` frames. */
async function waitForStableFrames() {
  const maxFrameCount = 45;
  const requiredFrameCount = 6;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  await document.fonts.ready;
  for (let index = 0; index < maxFrameCount && stableFrameCount < requiredFrameCount; index += 1) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}

/** Operates the preview as a user does. */
export class AppDriver {
  constructor(
    readonly page,
    private readonly t,
    private readonly simulators,
    private readonly screenshotDirectory,
  ) {}

  /** dev/README.md lists the URL `parameters`. Stored data survives a second call. */
  async openApp(parameters = {}) {
    const ports = Object.values(this.simulators).map(({ port }) => port);
    await this.page.goto(`/?${new URLSearchParams({ ports, radioDelayMs: 0, ...parameters })}`);
  }

  findControl(role, name) {
    const byVisibleText = this.page
      .getByRole(role)
      .filter({ has: this.page.getByText(name, { exact: true }) });
    return this.page.getByRole(role, { name, exact: true }).or(byVisibleText).first();
  }

  pressControl(role, name) {
    return this.findControl(role, name).click();
  }

  pressButton(name) {
    return this.pressControl('button', name);
  }

  async chooseMenuAction(menuName, actionName) {
    await this.pressButton(menuName);
    await this.pressControl('menuitem', actionName);
  }

  async chooseOption(fieldName, optionLabel) {
    await this.pressControl('combobox', fieldName);
    await this.page.getByRole('dialog').getByText(optionLabel, { exact: true }).click();
  }

  enterText(label, text) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  /** Presses `buttonName` and answers the document picker with a file. */
  async pickFile(buttonName, fileName, content) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (
      await fileChooser
    ).setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  waitForText(text) {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  openTab(tab) {
    return this.pressControl('tab', this.t(`workspace.tabs.${tab}`));
  }

  /** Goes from the device list to the workspace of a device that is not saved yet. */
  async connectDevice({ device }) {
    await this.pressButton(this.t('devices.scan'));
    await this.pressButton(device.ssid);
    await this.enterText(this.t('fields.password'), device.password);
    await this.pressButton(this.t('connect.connect'));
    await expect(this.findControl('button', this.t('workspace.disconnect'))).toBeVisible();
  }

  async openWorkspace(simulator, tab) {
    await this.openApp();
    await this.connectDevice(simulator);
    await this.openTab(tab);
  }

  scrollToText(text) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Waits for `expectedText`, checks the screen and writes its screenshot. */
  async captureScreen(screenName, expectedText) {
    await this.waitForText(expectedText);
    // A phone has no hover state.
    await this.page.mouse.move(0, 0);
    await this.page.evaluate(waitForStableFrames);
    await this.page.screenshot({
      path: `${this.screenshotDirectory}/${screenName}.png`,
      animations: 'disabled',
    });
    await checkScreen(this.page, screenName);
  }
}
