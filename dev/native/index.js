// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from '../../app.json';
import {startDevApp} from './DevApp';

const DevApp = startDevApp();

AppRegistry.registerComponent(appName, () => DevApp);
