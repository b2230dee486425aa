import { AppError, type ErrorCode } from '@deckroam/domain';

export interface FaultOptions {
  /** The number of matching operations that run normally first. */
  skipCount?: number;
  /** The number of operations to affect. The default is unlimited. */
  count?: number;
}

/** Removes a fault, and lets the operations that it suspended continue. */
export type RemoveFault = () => void;

type Interceptor = <Result>(
  execute: () => Promise<Result>,
  removal: Promise<void>,
) => Promise<Result>;

interface Fault extends Required<FaultOptions> {
  prefix: string;
  intercept: Interceptor;
  removal: Promise<void>;
}

/**
 * Intercepts one device's operations by the prefix of their name. The names are:
 *
 * - `backend.signIn`, `backend.getClaims`, `backend.call <callable>`, and
 *   `backend.<getRecord|queryRecords|setRecord|updateRecord|deleteRecord> <collection>`
 * - `backend.watch <collection>/<id, for a record>`, for each snapshot
 * - `keyValueStore.<method> <key>`
 * - `files.<method> <path>`
 */
export class FaultInjector {
  /** The name of every attempted operation, in order. */
  readonly operationNames: string[] = [];
  private readonly faults = new Set<Fault>();

  /** Rejects without executing the operation. */
  reject(prefix: string, code: ErrorCode, options?: FaultOptions): RemoveFault {
    return this.addFault(prefix, options, async () => {
      throw new AppError(code, `injected ${code} for ${prefix}`);
    });
  }

  /** Suspends the operation before it executes. */
  hang(prefix: string, options?: FaultOptions): RemoveFault {
    return this.addFault(prefix, options, (execute, removal) => removal.then(execute));
  }

  /** Executes the operation, and suspends its result. */
  delayReply(prefix: string, options?: FaultOptions): RemoveFault {
    return this.addFault(prefix, options, (execute, removal) => execute().finally(() => removal));
  }

  /** Executes the operation, and rejects with `unavailable`. */
  loseReply(prefix: string, options?: FaultOptions): RemoveFault {
    return this.addFault(prefix, options, async (execute) => {
      await execute();
      throw new AppError('unavailable', `injected loss of the reply to ${prefix}`);
    });
  }

  countOperations(prefix: string): number {
    return this.operationNames.filter((name) => name.startsWith(prefix)).length;
  }

  run<Result>(name: string, operation: () => Result | Promise<Result>): Promise<Result> {
    this.operationNames.push(name);
    const executeOperation = async () => operation();
    for (const fault of this.faults) {
      if (!name.startsWith(fault.prefix) || fault.count === 0) continue;
      if (fault.skipCount > 0) {
        fault.skipCount -= 1;
        continue;
      }
      fault.count -= 1;
      return fault.intercept(executeOperation, fault.removal);
    }
    return executeOperation();
  }

  private addFault(
    prefix: string,
    { skipCount = 0, count = Infinity }: FaultOptions = {},
    intercept: Interceptor,
  ): RemoveFault {
    let resolveRemoval = () => {};
    const removal = new Promise<void>((resolve) => (resolveRemoval = resolve));
    const fault = { prefix, skipCount, count, intercept, removal };
    this.faults.add(fault);
    return () => {
      this.faults.delete(fault);
      resolveRemoval();
    };
  }
}
