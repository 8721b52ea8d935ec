import {captureRef, releaseCapture} from 'react-native-view-shot';

function captureView(view, {width, height}) {
  return captureRef(view, {format: 'png', result: 'data-uri', width, height});
}

/** The preview's `viewCapture` service: the library's web build, which returns a data URL. */
export function createBrowserViewCapture() {
  return {captureView, releaseCapture};
}
