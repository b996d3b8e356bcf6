import { expect } from '@playwright/test';
import { en } from '../../src/locales/en';

const UNTRANSLATED_PATTERN = new RegExp(
  `\\b(${Object.keys(en).join('|')})\\.(?!csv|json|txt)[a-z]\\w+|\\{\\{`,
);

/** Runs in the page. Lists the texts that leave the viewport or are cut off at the side. */
function listOverflowingTexts() {
  return (
    [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
      )
      // A text field's label is wider than the field before it is scaled down.
      .filter((element) => !element.dataset.testid?.includes('-label-'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const crossesEdge =
          (left < -1 && right > 0) || (left < innerWidth && right > innerWidth + 1);
        return crossesEdge || element.scrollWidth > element.clientWidth + 1;
      })
      .map((element) => element.textContent)
  );
}

export async function checkScreen(page, screenName) {
  expect.soft(await page.evaluate(listOverflowingTexts), `overflow in ${screenName}`).toEqual([]);
  expect
    .soft(await page.innerText('body'), `missing translation in ${screenName}`)
    .not.toMatch(UNTRANSLATED_PATTERN);
}
