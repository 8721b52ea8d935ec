// Renders the SVG layers in assets/icon/ to the PNG files of both native projects.
const fs = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Lamplit/Images.xcassets';

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];
const ALL_LAYERS = ['sky', 'halo', 'lamp'];
const LAUNCH_LOGO_SIZE = 144;
const TRANSPARENT = '#00000000';

function getLayerPath(layerName) {
  return path.join(PROJECT_DIRECTORY, 'assets/icon', `${layerName}.svg`);
}

function composeLayers([bottomLayer, ...upperLayers]) {
  return sharp(getLayerPath(bottomLayer))
    .composite(upperLayers.map(layer => ({input: getLayerPath(layer)})))
    .toBuffer();
}

async function renderSourceImages() {
  const square = await composeLayers(ALL_LAYERS);
  const lamp = await composeLayers(['lamp']);
  return {
    square,
    foreground: await composeLayers(['halo', 'lamp']),
    round: await sharp(square)
      .composite([{input: getLayerPath('roundMask'), blend: 'dest-in'}])
      .toBuffer(),
    silhouette: await sharp(lamp).linear(0, 255).toBuffer(),
  };
}

function centerImage(image, imageSize, canvasSize) {
  const margin = (canvasSize - imageSize) / 2;
  return sharp(image).resize(imageSize).extend({
    top: margin,
    bottom: margin,
    left: margin,
    right: margin,
    background: TRANSPARENT,
  });
}

async function writePng(pipeline, relativePath) {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  await fs.mkdir(path.dirname(outputPath), {recursive: true});
  await pipeline.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeAndroidIcons({foreground, round, silhouette}) {
  // [resource, image, imageSize, canvasSize], in dp. A launcher shows the
  // central 72 dp of an adaptive icon's 108 dp.
  const outputs = [
    ['mipmap/ic_launcher', round, 44, 48],
    ['mipmap/ic_launcher_background', getLayerPath('sky'), 108, 108],
    ['mipmap/ic_launcher_foreground', foreground, 68, 108],
    ['mipmap/ic_launcher_monochrome', silhouette, 60, 108],
    ['drawable/ic_notification', silhouette, 24, 24],
    ['drawable/launch_logo', round, LAUNCH_LOGO_SIZE, 288],
  ];
  for (const [resource, image, imageSize, canvasSize] of outputs) {
    const [type, name] = resource.split('/');
    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
      await writePng(
        centerImage(image, imageSize * scale, canvasSize * scale),
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      );
    }
  }
}

async function writeIosIcons({square, foreground, round}) {
  const iconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
  // App Store Connect rejects a default icon that has an alpha channel.
  await writePng(sharp(square).removeAlpha(), `${iconSet}/AppIcon.png`);
  await writePng(sharp(foreground), `${iconSet}/AppIconDark.png`);
  await writePng(
    sharp(foreground).flatten().grayscale(),
    `${iconSet}/AppIconTinted.png`,
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      sharp(round).resize(LAUNCH_LOGO_SIZE * scale),
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
}

async function buildIcons() {
  const sourceImages = await renderSourceImages();
  await writeAndroidIcons(sourceImages);
  await writeIosIcons(sourceImages);
}

buildIcons();
