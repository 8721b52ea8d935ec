/** `captures` collects `{uri, width, height, isReleased}` for each capture. */
export function createFakeViewCapture() {
  const captures = [];
  return {
    captures,
    async captureView(view, {width, height}) {
      const uri = `file:///tmp/capture-${captures.length}.png`;
      captures.push({uri, width, height, isReleased: false});
      return uri;
    },
    releaseCapture(uri) {
      captures.find(capture => capture.uri === uri).isReleased = true;
    },
  };
}
