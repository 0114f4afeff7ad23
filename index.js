// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {startApp} from './App';
import {name as appName} from './app.json';

// Called here because Metro loads modules lazily, and a background wake-up never asks for the component.
const App = startApp();

AppRegistry.registerComponent(appName, () => App);
