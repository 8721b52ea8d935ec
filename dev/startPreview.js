const {parseArgs} = require('node:util');
const Metro = require('metro');

const HOST = '127.0.0.1';

async function startPreview() {
  const {port} = parseArgs({
    options: {port: {type: 'string', default: '8090'}},
  }).values;
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
    port,
  });
  await Metro.runServer(config, {host: HOST});
  console.log(`Lamplit preview: http://${HOST}:${port}/`);
}

startPreview();
