import { setMaxListeners } from 'node:events';

import type { User } from '@deckroam/domain';

import { AccountManager } from '@/lib/account/account-manager';
import type { Workspace } from '@/lib/workspace';
import type { Services } from '@/services/services';

import type { FakeDevice } from './fake-device';
import { SIGN_IN_CODE } from './fake-server';

// Each request adds an `abort` listener to its workspace's signal, and Node reports a leak at 10.
setMaxListeners(100);

export interface LaunchedApp {
  device: FakeDevice;
  services: Services;
  accountManager: AccountManager;
}

export interface OpenApp extends LaunchedApp {
  workspace: Workspace;
}

const accountManagers = new WeakMap<FakeDevice, AccountManager>();

export function getWorkspace(accountManager: AccountManager): Workspace {
  const state = accountManager.store.getState();
  if (!('workspace' in state)) throw new Error(`no workspace exists in status ${state.status}`);
  return state.workspace;
}

/** Kills the device's app, and clears its timers. */
export function killApp(device: FakeDevice): void {
  device.killProcess();
  accountManagers.get(device)?.close();
}

/** Kills the device's app if it is running, starts it, and restores the stored account. */
export async function launchApp(device: FakeDevice): Promise<LaunchedApp> {
  killApp(device);
  const services = device.startProcess();
  const accountManager = new AccountManager(services);
  accountManagers.set(device, accountManager);
  await accountManager.restore();
  return { device, services, accountManager };
}

/** Launches the app and signs `user` in. The first sync pass has started, but not finished. */
export async function signInAs(device: FakeDevice, user: User): Promise<OpenApp> {
  const app = await launchApp(device);
  await app.accountManager.requestCode(user.email);
  await app.accountManager.signIn(user.email, SIGN_IN_CODE);
  return { ...app, workspace: getWorkspace(app.accountManager) };
}

/** Kills the app, launches it and unlocks the stored account. */
export async function restartApp(device: FakeDevice): Promise<OpenApp> {
  const app = await launchApp(device);
  await app.accountManager.unlock();
  return { ...app, workspace: getWorkspace(app.accountManager) };
}

/** Runs a sync pass and its downloads. Needs real timers, or fake ones that advance. */
export async function syncWorkspace(workspace: Workspace): Promise<void> {
  await workspace.scheduler.triggerSync();
  await workspace.downloads.reconcile();
}
