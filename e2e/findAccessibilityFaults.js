/** Runs in the page. Returns a description of each fault on the visible screen. */
function findAccessibilityFaults() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const CONTROL_ROLES = [
    'button',
    'checkbox',
    'link',
    'radio',
    'switch',
    'tab',
  ];
  const INPUT_SELECTOR = 'input, textarea, [contenteditable="true"]';

  const isExposed = element =>
    element.checkVisibility({
      visibilityProperty: true,
      opacityProperty: true,
    }) && !element.closest('[aria-hidden="true"]');
  const getName = element =>
    (
      element.getAttribute('aria-label') ??
      element.textContent.replace(/\p{Co}/gu, '')
    ).trim();

  function findControlFault(element) {
    const {width, height} = element.getBoundingClientRect();
    if (
      !element.matches(INPUT_SELECTOR) &&
      !CONTROL_ROLES.includes(element.role)
    ) {
      return 'has no role';
    }
    if (getName(element) === '') {
      return 'has no name';
    }
    // As in WCAG 2.5.5, a word inside a sentence is exempt from the target size.
    const isInline = getComputedStyle(element).display === 'inline';
    return !isInline && Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE
      ? `has a target of ${Math.round(width)}×${Math.round(height)}`
      : null;
  }

  // A negative margin may widen content beyond a container that draws nothing.
  function exceedsContainer(textBox, container) {
    const {backgroundColor, display, overflowX, overflowY} =
      getComputedStyle(container);
    const box = container.getBoundingClientRect();
    const limitsWidth =
      overflowX === 'hidden' ||
      (overflowX === 'visible' && backgroundColor !== 'rgba(0, 0, 0, 0)');
    const limitsHeight = overflowY !== 'auto' && display !== 'contents';
    const widthExcess = Math.max(
      textBox.right - box.right,
      box.left - textBox.left,
    );
    return (
      (limitsWidth && widthExcess > TOLERANCE) ||
      (limitsHeight && textBox.bottom - box.bottom > TOLERANCE)
    );
  }

  /** Returns the ancestors of `element` up to the nearest one that scrolls. */
  function getContainers(element) {
    const parent = element.parentElement;
    const isLast =
      parent === document.body ||
      getComputedStyle(parent).overflow.includes('auto');
    return isLast ? [parent] : [parent, ...getContainers(parent)];
  }

  function findOverflowFault(textNode) {
    const textElement = textNode.parentElement.closest(':not(span)');
    const textBox = textElement.getBoundingClientRect();
    const isExcerpt = getComputedStyle(textElement).webkitLineClamp !== 'none';
    if (
      !isExcerpt &&
      textElement.scrollWidth > textElement.clientWidth + TOLERANCE
    ) {
      return 'is truncated';
    }
    return getContainers(textElement).some(container =>
      exceedsContainer(textBox, container),
    )
      ? 'overflows a container'
      : null;
  }

  const elements = Array.from(document.querySelectorAll('#root *')).filter(
    isExposed,
  );
  const controls = elements.filter(
    element =>
      element.matches(`${INPUT_SELECTOR}, [tabindex="0"]`) ||
      CONTROL_ROLES.includes(element.role),
  );
  const textNodes = elements
    .flatMap(element => Array.from(element.childNodes))
    .filter(
      node => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '',
    );
  return [
    ...controls.map(element => [getName(element), findControlFault(element)]),
    ...textNodes.map(node => [node.data, findOverflowFault(node)]),
  ]
    .filter(([, fault]) => fault !== null)
    .map(([name, fault]) => `"${name.slice(0, 50)}" ${fault}`);
}

module.exports = {findAccessibilityFaults};
