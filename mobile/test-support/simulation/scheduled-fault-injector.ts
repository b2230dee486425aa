import { AppError, getErrorCode } from '@deckroam/domain';

import type { FakeDevice } from '../fake-device';
import { FaultInjector } from '../fault-injector';
import { killApp } from '../test-app';
import type { FaultCounts, OperationFault, Schedule } from './schedule';

const NETWORK_OPERATION = /^(backend\.(?!getClaims)|files\.download)/;
const BACKEND_REQUEST = /^backend\.(?!getClaims|signIn)/;
const SERVER_WRITE = /^backend\.(setRecord|call)/;
const DOWNLOAD = /^files\.download /;
const DISK_WRITE = /^(keyValueStore\.(setItem|removeItem)|files\.(writeText|copy|download))/;

const AFFECTED_OPERATIONS: Record<OperationFault, RegExp> = {
  'connection-loss': NETWORK_OPERATION,
  'captive-portal': NETWORK_OPERATION,
  'hung-request': NETWORK_OPERATION,
  'lost-reply': SERVER_WRITE,
  refusal: SERVER_WRITE,
  'expired-token': BACKEND_REQUEST,
  'stale-token': BACKEND_REQUEST,
  'expired-url': DOWNLOAD,
  'truncated-download': DOWNLOAD,
  'full-disk': DISK_WRITE,
  'kill-before-effect': /./,
  'kill-after-effect': /./,
};

/** These count only when they change an operation's outcome, which another fault can prevent. */
const OUTCOME_FAULTS: OperationFault[] = ['lost-reply', 'truncated-download', 'expired-url'];

/** Longer than every timeout, so a hung request commits after the app has abandoned it. */
export const HANG_DURATION_MS = 90_000;

function sleep(durationMs: number): Promise<void> | undefined {
  return durationMs > 0 ? new Promise((resolve) => setTimeout(resolve, durationMs)) : undefined;
}

/** Adds latency and a schedule's faults to a device's operations, and counts the faults that fire. */
export class ScheduledFaultInjector extends FaultInjector {
  private pendingFaults: { name: OperationFault; skipCount: number }[] = [];
  /** The faults that last until `endFaults`. */
  private readonly persistentFaults = new Set<OperationFault>();

  constructor(
    private readonly device: FakeDevice,
    private readonly schedule: Schedule,
    private readonly counts: FaultCounts,
  ) {
    super();
  }

  scheduleFault(name: OperationFault, skipCount: number): void {
    this.pendingFaults.push({ name, skipCount });
  }

  cancelPendingFaults(): void {
    this.pendingFaults = [];
  }

  endFaults(): void {
    this.persistentFaults.clear();
    this.device.setConnected(true);
  }

  override async run<Result>(name: string, operation: () => Result | Promise<Result>) {
    const fault = this.takeDueFault(name);
    if (fault && !OUTCOME_FAULTS.includes(fault)) this.counts[fault] += 1;
    if (fault === 'kill-before-effect') return this.killProcess();
    this.startFault(fault);

    const isNetworkOperation = NETWORK_OPERATION.test(name);
    if (isNetworkOperation) {
      await sleep(fault === 'hung-request' ? HANG_DURATION_MS : this.schedule.networkLatencyMs);
    }
    try {
      return await this.execute(name, operation, fault);
    } catch (error) {
      if (getErrorCode(error) === 'media-url-expired') this.counts['expired-url'] += 1;
      throw error;
    } finally {
      if (fault === 'kill-after-effect') await this.killProcess();
      if (!isNetworkOperation) await sleep(this.schedule.storageLatencyMs);
    }
  }

  private takeDueFault(operationName: string): OperationFault | undefined {
    const candidates = this.pendingFaults.filter(({ name }) =>
      AFFECTED_OPERATIONS[name].test(operationName),
    );
    for (const candidate of candidates) candidate.skipCount -= 1;
    const dueFault = candidates.find(({ skipCount }) => skipCount < 0);
    this.pendingFaults = this.pendingFaults.filter((fault) => fault !== dueFault);
    return dueFault?.name;
  }

  private killProcess(): Promise<never> {
    killApp(this.device);
    return new Promise(() => {});
  }

  private startFault(fault: OperationFault | undefined): void {
    const { device } = this;
    if (fault === 'captive-portal' || fault === 'refusal' || fault === 'full-disk') {
      this.persistentFaults.add(fault);
    } else if (fault === 'connection-loss') {
      device.setConnected(false);
    } else if (fault === 'expired-url') {
      device.server.media.expireUrls();
    } else if (fault === 'stale-token') {
      device.claims &&= { ...device.claims, role: 'manager' };
    }
  }

  private isAffectedBy(fault: OperationFault, operationName: string): boolean {
    return this.persistentFaults.has(fault) && AFFECTED_OPERATIONS[fault].test(operationName);
  }

  private async execute<Result>(
    name: string,
    operation: () => Result | Promise<Result>,
    fault: OperationFault | undefined,
  ): Promise<Result> {
    if (this.isAffectedBy('full-disk', name)) throw new AppError('storage-full', name);
    if (this.isAffectedBy('refusal', name)) throw new AppError('permission-denied', name);
    if (fault === 'expired-token') throw new AppError('unauthenticated', name);
    const isIntercepted = this.isAffectedBy('captive-portal', name);
    if (isIntercepted && !DOWNLOAD.test(name)) throw new AppError('unavailable', name);

    const result = await operation();
    if (fault === 'lost-reply' || fault === 'truncated-download') this.counts[fault] += 1;
    if (fault === 'lost-reply') throw new AppError('unavailable', `the reply to ${name} is lost`);
    if (isIntercepted) this.replaceDownload(name, () => Buffer.from('<html>Sign in</html>'));
    if (fault === 'truncated-download') this.replaceDownload(name, (bytes) => bytes.subarray(0, 5));
    return result;
  }

  private replaceDownload(operationName: string, transform: (bytes: Buffer) => Buffer): void {
    const path = operationName.replace(DOWNLOAD, '');
    const bytes = this.device.files.get(path);
    if (bytes) this.device.files.set(path, transform(bytes));
  }
}
