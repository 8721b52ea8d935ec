import {AppRegistry} from 'react-native';

import App from '../App';
import {name as appName} from '../app.json';
import {createPreviewServices} from './createPreviewServices';
import {simulateDisplay} from './simulateDisplay';

const rootElement = document.getElementById('root');
let application = null;

function readQuery() {
  return Object.fromEntries(new URLSearchParams(window.location.search));
}

async function launchApp() {
  application?.unmount();
  document.getElementById('loading').hidden = false;
  application = AppRegistry.runApplication(appName, {
    initialProps: {services: await createPreviewServices(readQuery())},
    rootTag: rootElement,
  });
}

simulateDisplay(rootElement, Number(readQuery().fontScale ?? 1));
AppRegistry.registerComponent(appName, () => App);
// Applies new query parameters without loading the bundle again.
window.addEventListener('popstate', launchApp);
launchApp();
