import type { Page } from '@playwright/test';

const TARGETS = 'a[href], button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch]';

/** Names whatever can be tapped and is under 44 points. axe asks for only 24. */
export const smallTargets = (page: Page) =>
  page.locator(TARGETS).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { width, height } = element.getBoundingClientRect();
      const side = Math.round(Math.min(width, height));
      return side > 0 && side < 44 ? [`${element.ariaLabel ?? element.textContent}: ${width} by ${height}`] : [];
    }),
  );
