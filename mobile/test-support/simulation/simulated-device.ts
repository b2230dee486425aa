import type { Services } from '@/services/services';

import { FakeDevice } from '../fake-device';
import type { FakeServer } from '../fake-server';
import type { FaultCounts, Schedule } from './schedule';
import { ScheduledFaultInjector } from './scheduled-fault-injector';

/** A deterministic phone whose documents directory can move. */
export class SimulatedDevice extends FakeDevice {
  override readonly faults: ScheduledFaultInjector;
  isRunning = false;
  private directoryNumber = 0;
  private idCount = 0;

  constructor(server: FakeServer, schedule: Schedule, counts: FaultCounts) {
    super(server);
    this.faults = new ScheduledFaultInjector(this, schedule, counts);
  }

  /** As iOS does when it updates the app: the files stay, and their absolute URIs change. */
  moveDocumentsDirectory(): void {
    this.directoryNumber += 1;
  }

  readUri(uri: string): Buffer | undefined {
    const rootUri = this.getRootUri();
    return uri.startsWith(rootUri) ? this.files.get(uri.slice(rootUri.length)) : undefined;
  }

  override killProcess(): void {
    super.killProcess();
    this.isRunning = false;
  }

  override startProcess(): Services {
    const services = super.startProcess();
    const rootUri = this.getRootUri();
    this.isRunning = true;
    return {
      ...services,
      files: { ...services.files, getUri: (path) => rootUri + path },
      ids: {
        createId: () => `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, '0')}`,
      },
    };
  }

  private getRootUri(): string {
    return `file:///container-${this.directoryNumber}/`;
  }
}
