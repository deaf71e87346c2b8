import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { syncInBackground } from './src/features/sync/background-sync';
import { registerBackgroundTasks } from './src/services/phone/background-tasks';
import { showNotificationsWhileOpen } from './src/services/phone/local-notifications';
import { phoneServices } from './src/services/phone/phone-services';

void SplashScreen.preventAutoHideAsync();
showNotificationsWhileOpen();
registerBackgroundTasks(() => syncInBackground(phoneServices)).catch(phoneServices.crashReports.record);

registerRootComponent(() => createElement(App, { services: phoneServices, onReady: SplashScreen.hide }));
