// Hermes lacks crypto.getRandomValues and Intl.PluralRules, so their polyfills load first.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import './global.css';

import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { registerNotificationHandlers } from './src/platform/adapters/notifications';
import { createNativeServices } from './src/platform/nativeServices';

/** MainActivity.kt and AppDelegate.swift pass `apiBaseUrl`, which is set when the app is built. */
function Root({ apiBaseUrl }) {
  const [services] = useState(() => createNativeServices(apiBaseUrl));
  return createElement(App, { services });
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
