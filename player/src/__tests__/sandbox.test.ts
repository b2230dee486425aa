import { describeSandbox } from './cases';
import { launchChromium } from '../../test-support/chromium';

describeSandbox(launchChromium);
