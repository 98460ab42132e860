/** Returns the visible text that is clipped, overflows its box or leaves the viewport sideways. */
export function findLayoutFaults(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1.5;
    const isOverflowing = (element) => {
      const box = element.getBoundingClientRect();
      const parentBox = element.parentElement.getBoundingClientRect();
      return (
        element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
        box.left < Math.max(0, parentBox.left) - TOLERANCE_PX ||
        box.right > Math.min(innerWidth, parentBox.right) + TOLERANCE_PX ||
        box.bottom > parentBox.bottom + TOLERANCE_PX ||
        element.scrollHeight >
          element.clientHeight + parseFloat(getComputedStyle(element).fontSize) / 2
      );
    };
    return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
      .filter((element) => element.checkVisibility() && isOverflowing(element))
      .map((element) => element.textContent);
  });
}

/** Returns the controls smaller than 44 points. Links inside a sentence and the sandbox strip are exempt. */
export function findSmallTargets(page) {
  return page.evaluate(() => {
    const MIN_SIZE_PX = 43.5;
    const selector =
      'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link]';
    return [...document.querySelectorAll(selector)]
      .filter(
        (element) => element.checkVisibility() && getComputedStyle(element).display !== 'inline',
      )
      .filter((element) => element.textContent !== 'Sandbox controls')
      .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < MIN_SIZE_PX)
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}
