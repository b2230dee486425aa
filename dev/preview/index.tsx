import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';

import { shareDeviceState } from './device-state';
import { loadPreviewServices } from './preview-services';
import { disableBrowserHistory } from './stand-ins/history';
import { Workbench } from './workbench/workbench';
import './device.css';

const DESKTOP_MINIMUM_WIDTH = 1024;

shareDeviceState();

// The workbench loads this same page in a phone-sized frame.
if (window === window.top && window.innerWidth >= DESKTOP_MINIMUM_WIDTH) {
  registerRootComponent(Workbench);
} else {
  disableBrowserHistory();
  void loadPreviewServices().then((services) => {
    registerRootComponent(() => <AppRoot services={services} />);
  });
}
