const SUN_CIRCLES = [
  {radius: 28, opacity: 0.16},
  {radius: 20, opacity: 0.3},
  {radius: 13, opacity: 1},
];

function drawSun({width, height}, color) {
  return SUN_CIRCLES.map(
    ({radius, opacity}) =>
      `<circle cx="${width - 40}" cy="${height - 24}" r="${radius}" fill="${color}" fill-opacity="${opacity}"/>`,
  ).join('');
}

// `pointHeights` holds a cubic curve's four points, evenly spaced from left to right.
function drawHill({width, height}, pointHeights, color) {
  const [start, ...curve] = pointHeights.map(
    (pointHeight, index) => `${(width * index) / 3} ${height - pointHeight}`,
  );
  return `<path d="M${start}C${curve.join(' ')}V${height}H0Z" fill="${color}"/>`;
}

/** Returns a widget's background as SVG. SceneBackground.swift draws the same on iOS. */
export function createWidgetScene({palette, size, hasSun}) {
  const {width, height} = size;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    '<defs><linearGradient id="widgetSky" x1="0" y1="0" x2="0" y2="1">',
    `<stop offset="0" stop-color="${palette.skyTop}"/>`,
    `<stop offset="1" stop-color="${palette.skyBottom}"/>`,
    '</linearGradient></defs>',
    `<rect width="${width}" height="${height}" fill="url(#widgetSky)"/>`,
    hasSun ? drawSun(size, palette.sun) : '',
    drawHill(size, [8, 22, -2, 30], palette.landFar),
    drawHill(size, [9, -4, 18, 12], palette.landMiddle),
    '</svg>',
  ].join('');
}
