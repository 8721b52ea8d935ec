const babelTransformer = require('@react-native/metro-babel-transformer');

// The web build of the rich text editor imports a stylesheet.
function convertCssToModule(css) {
  return `document.head.appendChild(document.createElement('style')).textContent = ${JSON.stringify(css)};`;
}

module.exports = {
  ...babelTransformer,
  transform: input =>
    babelTransformer.transform(
      input.filename.endsWith('.css')
        ? {...input, src: convertCssToModule(input.src)}
        : input,
    ),
};
