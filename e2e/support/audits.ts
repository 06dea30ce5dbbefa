import { AxeBuilder } from "@axe-core/playwright";

const CONTROL_SELECTOR =
  "[role=button], [role=radio], [role=checkbox], [role=tab], input, textarea";

export function listSmallTouchTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) => Math.min(control.offsetWidth, control.offsetHeight) < 48,
        )
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

/** Lists text that overflows its box or the window. The timetable scrolls sideways and is exempt. */
export function listClippedTexts(page) {
  return page
    .locator("[dir=auto]:not(input, textarea)")
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter(
          (text) => !text.closest("[aria-hidden=true], [data-testid^=day-]"),
        )
        .filter(
          (text) =>
            text.scrollWidth > text.clientWidth + 1 ||
            text.getBoundingClientRect().right > window.innerWidth + 1,
        )
        .map((text) => text.textContent),
    );
}

export async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}
