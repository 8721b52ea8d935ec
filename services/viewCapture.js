import {PixelRatio, Platform} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';

/** Resolves to the URI of a temporary PNG of exactly `width` by `height` pixels. */
function captureView(view, {width, height}) {
  // The library takes the size in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
}

export function createViewCapture() {
  return {captureView, releaseCapture};
}
