// These functions run in the page.

/** Returns the text of each element that sticks out of the screen outside a horizontal scroller. */
export function listOverflowingTexts() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    return (
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    return left < -1 || right > window.innerWidth + 1;
  }

  return [...document.querySelectorAll('div[dir="auto"], button, input, textarea')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"], [data-pannable]'),
    )
    .filter((element) => isOverflowing(element) && !isInHorizontalScroller(element.parentElement))
    .map((element) => element.textContent || element.ariaLabel);
}

/** Returns the markup of each control that a screen reader could not name. */
export function listUnlabeledControls() {
  const hasName = (element) => element.ariaLabel || /[\p{L}\p{N}]/u.test(element.textContent);
  return [
    ...document.querySelectorAll(
      'button, input, textarea, [role="radio"], [role="switch"], [role="tab"], [role="link"]',
    ),
  ]
    .filter((element) => element.checkVisibility() && !hasName(element))
    .map((element) => element.outerHTML.slice(0, 120));
}

export function areImagesLoaded() {
  const isOnScreen = (image) => {
    const { top, bottom, left } = image.getBoundingClientRect();
    return (
      image.checkVisibility() && bottom > 0 && top < window.innerHeight && left < window.innerWidth
    );
  };
  return [...document.images].filter(isOnScreen).every((image) => image.complete);
}
