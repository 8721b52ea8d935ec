/**
 * Runs in the page. Fills `window.animatedElements` with the markup of each
 * element that moves, fades or fills in several steps without user input.
 */
function watchAnimations() {
  // Without an animation, a value is at most initial, measured and final.
  const MAX_STEP_COUNT = 3;
  const stepsByElement = new Map();
  const animatedElements = [];

  function recordStep({target}) {
    const {opacity, transform, width} = target.style;
    const dashOffset = target.getAttribute('stroke-dashoffset');
    const steps = stepsByElement.get(target) ?? new Set();
    steps.add([opacity, transform, width, dashOffset].join());
    stepsByElement.set(target, steps);
    if (steps.size > MAX_STEP_COUNT) {
      animatedElements.push(target.cloneNode().outerHTML);
      steps.clear();
    }
  }

  window.stopWatchingAnimations?.();
  const observer = new MutationObserver(mutations =>
    mutations.forEach(recordStep),
  );
  observer.observe(document, {attributes: true, subtree: true});
  const controller = new AbortController();
  for (const eventName of ['pointermove', 'click', 'keydown']) {
    window.addEventListener(eventName, () => stepsByElement.clear(), {
      capture: true,
      signal: controller.signal,
    });
  }

  window.animatedElements = animatedElements;
  window.stopWatchingAnimations = () => {
    observer.disconnect();
    controller.abort();
  };
}

module.exports = {watchAnimations};
