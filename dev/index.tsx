import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '../app/src/root/app';
import { consoleLogger } from '../app/src/services/console-logger';
import { createStoreLoader } from '../app/src/state/create-app-store';
import type { FakeServices } from './fakes/create-fake-services';
import { AppHost, mountApp } from './preview/app-host';
import { browserFontRegistry } from './preview/browser-font-registry';
import { connectBackupServices } from './preview/connect-backup-services';
import { connectMediaServices } from './preview/connect-media-services';
import { createPreviewServices, forwardBrowserEvents } from './preview/create-preview-services';
import { DirectionRoot } from './preview/direction-root';
import { MAX_PHONE_WIDTH, PhoneFrame } from './preview/phone-frame';
import { createPreviewSounds } from './preview/preview-sounds';
import { readScenario } from './preview/read-scenario';
import { removeToasts, showToast } from './preview/show-toast';
import type { Scenario } from './scenario';

declare global {
  interface Window {
    /** Set by a browser test before the page loads. */
    scenario?: Scenario;
    /** For the browser console and browser tests: `fakes.network.setOnline(false)`. */
    fakes: FakeServices;
    /** Lets a browser test start the app again, at the page's URL, without a page load. */
    relaunchApp: (scenario: Scenario) => void;
  }
}

/** A browser clips an input to its line box, which would cut the dots off a final ya. */
const INPUT_STYLE = '<style>input { line-height: 1.75 !important }</style>';
/** The defaults of a native view, which react-native-web does not give to an Svg. */
const SVG_STYLE = '<style>svg { position: relative; flex-shrink: 0 }</style>';

function createApp(scenario: Scenario | null): ReactNode {
  const fakes = createPreviewServices(scenario);
  window.fakes = fakes;
  fakes.toast.subscribe(showToast);
  fakes.shareSheet.subscribe(() => showToast('A phone opens its share sheet here.'));

  const apiUrl = scenario ? scenario.apiUrl : process.env.EXPO_PUBLIC_API_URL;
  const backendServices = apiUrl && {
    ...connectBackupServices(apiUrl),
    ...connectMediaServices(apiUrl, fakes),
  };
  const loadStore = createStoreLoader({
    ...fakes,
    logger: consoleLogger,
    fontRegistry: browserFontRegistry,
    bundledSounds: createPreviewSounds(fakes.bundledSounds),
    ...backendServices,
  });
  return (
    <DirectionRoot layoutDirection={fakes.layoutDirection}>
      <App loadStore={loadStore} deviceLocale={fakes.deviceLocale} />
    </DirectionRoot>
  );
}

function startPreview(): void {
  document.head.insertAdjacentHTML('beforeend', INPUT_STYLE + SVG_STYLE);
  mountApp(createApp(window.scenario ?? readScenario(window.location.search)));
  forwardBrowserEvents(() => window.fakes);
  window.relaunchApp = (scenario) => {
    removeToasts();
    mountApp(createApp(scenario));
  };
  registerRootComponent(AppHost);
}

const isFramedOrTested = window.self !== window.top || window.scenario !== undefined;

try {
  if (isFramedOrTested || window.innerWidth <= MAX_PHONE_WIDTH) startPreview();
  else registerRootComponent(PhoneFrame);
} catch (error) {
  registerRootComponent(() => (
    <pre role="alert" style={{ padding: 20, whiteSpace: 'pre-wrap' }}>
      {`The preview cannot start with the parameters ${window.location.search}\n\n${error}`}
    </pre>
  ));
}
