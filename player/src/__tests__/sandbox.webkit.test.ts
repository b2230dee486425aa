import { describeSandbox } from './cases';
import { launchWebKit } from '../../test-support/webkit';

describeSandbox(launchWebKit);
