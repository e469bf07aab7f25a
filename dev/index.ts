import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { BrowserRoot } from './browser/BrowserRoot';
import { emulateFontScale } from './browser/emulateFontScale';
import { PhoneRoot } from './phone/PhoneRoot';

if (window.simulatedFontScale) emulateFontScale(window.simulatedFontScale);
registerRootComponent(Platform.OS === 'web' ? BrowserRoot : PhoneRoot);
