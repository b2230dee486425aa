import { warmUpFunctions } from './warm-up';
import { getOrigin } from '../http-server';
import type { Ports } from '../ports';
import { CommandError } from '../process/command';

async function switchTriggers(ports: Ports, action: 'enable' | 'disable'): Promise<void> {
  const url = `${getOrigin(ports.hub)}/functions/${action}BackgroundTriggers`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new CommandError(`${url} answered ${response.status}.`);
}

/** For bulk writes: the emulator starts one process for each trigger that runs concurrently. */
export async function runWithoutTriggers(
  ports: Ports,
  operation: () => Promise<void>,
): Promise<void> {
  await switchTriggers(ports, 'disable');
  await operation();
  await switchTriggers(ports, 'enable');
  // Enabling reloads the functions, which ends their processes.
  await warmUpFunctions(ports);
}
