import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { BrowserRoot } from './browser/BrowserRoot';
import { PhoneRoot } from './phone/PhoneRoot';

registerRootComponent(Platform.OS === 'web' ? BrowserRoot : PhoneRoot);
