import {captureRef, releaseCapture} from 'react-native-view-shot';

// A phone captures a view at its layout size. The web build also applies the
// transforms of its ancestors, so it is given a copy that has none.
async function captureView(view, {width, height}) {
  const copy = document.body.appendChild(view.cloneNode(true));
  Object.assign(copy.style, {position: 'fixed', top: 0, zIndex: -1});
  try {
    return await captureRef(copy, {
      format: 'png',
      result: 'data-uri',
      width,
      height,
    });
  } finally {
    copy.remove();
  }
}

/** The preview's `viewCapture` service: the library's web build, which returns a data URL. */
export function createBrowserViewCapture() {
  return {captureView, releaseCapture};
}
