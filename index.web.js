/* global document, navigator, window */
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Storing the app for offline use waits until the first screen has loaded.
window.addEventListener('load', () => {
  navigator.serviceWorker?.register('/app/sw.js').catch(console.warn);
});
