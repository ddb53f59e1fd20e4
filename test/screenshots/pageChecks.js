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

/** Returns each text that is taller than a painted or clipping box around it. */
export function listClippedTexts() {
  const TOLERANCE = 2;

  function isClippedBy(box, textRect) {
    const { overflowY, backgroundColor, position } = getComputedStyle(box);
    if (['auto', 'scroll'].includes(overflowY)) return false;
    const { top, bottom } = box.getBoundingClientRect();
    const hasVisibleEdge = overflowY === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
    const isOutside = textRect.top < top - TOLERANCE || textRect.bottom > bottom + TOLERANCE;
    if (hasVisibleEdge && isOutside) return true;
    return position === 'relative' && isClippedBy(box.parentElement, textRect);
  }

  return [...document.querySelectorAll('div[dir="auto"]')]
    .filter((element) => element.checkVisibility() && /[\p{L}\p{N}]/u.test(element.textContent))
    .filter((element) => !element.closest('[aria-hidden="true"], [data-pannable]'))
    .filter((element) => isClippedBy(element.parentElement, element.getBoundingClientRect()))
    .map((element) => element.textContent);
}

/** Enlarges all text but icons, as the phone's text size setting does. */
export function scaleText(fontScale) {
  const originals = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].map(
    (element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    },
  );
  for (const { element, fontFamily, fontSize, lineHeight } of originals) {
    if (fontFamily === 'ionicons') continue;
    element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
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
    const { top, bottom, left, right } = image.getBoundingClientRect();
    return (
      image.checkVisibility() &&
      bottom > 0 &&
      top < window.innerHeight &&
      right > 0 &&
      left < window.innerWidth
    );
  };
  return [...document.images].filter(isOnScreen).every((image) => image.complete);
}
