import { App } from '@duckrow/frontend/src/App';
import { audio } from '@duckrow/frontend/src/services/phone/audio';
import { camera } from '@duckrow/frontend/src/services/phone/camera';
import type { Services } from '@duckrow/frontend/src/services/services';
import { registerRootComponent } from 'expo';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDirection, DirectionRoot } from './browser-direction';
import { openBrowserFiles } from './browser-files';
import { recordInBrowser } from './browser-recorder';
import { browserStorage, browserTokenStorage } from './browser-storage';
import { browserSystem } from './browser-system';
import { addPhoneStyles } from './phone-styles';
import { previewOptions } from './preview-options';
import { previewPhone, startDelivering } from './preview-phone';

async function isAllowed(permission: string): Promise<boolean> {
  return !previewOptions.denied.includes(permission);
}

async function start(): Promise<void> {
  const services: Services = {
    ...previewPhone,
    // Playing sound and choosing photos work in a browser, so the phone's own code does those.
    audio: {
      ...audio,
      record: recordInBrowser,
      requestMicrophone: async () => (await isAllowed('microphone')) && audio.requestMicrophone(),
    },
    camera: { ...camera, requestPermission: () => isAllowed('camera') },
    crashReports: { identify: () => undefined, record: console.error },
    DatePicker: BrowserDatePicker,
    files: await openBrowserFiles(),
    layoutDirection: browserDirection,
    storage: browserStorage,
    system: browserSystem,
    tokenStorage: browserTokenStorage,
  };

  Object.assign(window, { phone: previewPhone });
  addPhoneStyles();
  startDelivering();
  registerRootComponent(() => (
    <DirectionRoot>
      <App services={services} />
    </DirectionRoot>
  ));
}

void start();
