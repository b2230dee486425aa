import { afterAll, beforeAll, describe } from 'vitest';

import { defineBridgeCases } from './bridge';
import { defineFileCases } from './files';
import { defineNetworkCases } from './network';
import { definePreloadingCases } from './preloading';
import { defineStorageCases } from './storage';
import { defineSwipeCases } from './swipe';
import { Sandbox } from '../../../test-support/sandbox';

const LAUNCH_TIMEOUT_MS = 60_000;

/** Defines the cases that every browser engine must pass. */
export function describeSandbox(launchBrowser) {
  let sandbox;
  const getSandbox = () => sandbox;

  beforeAll(async () => {
    sandbox = await Sandbox.create(await launchBrowser());
  }, LAUNCH_TIMEOUT_MS);
  afterAll(() => sandbox?.close(), LAUNCH_TIMEOUT_MS);

  describe('files', () => defineFileCases(getSandbox));
  describe('bridge', () => defineBridgeCases(getSandbox));
  describe('preloading', () => definePreloadingCases(getSandbox));
  describe('storage', () => defineStorageCases(getSandbox));
  describe('swipe', () => defineSwipeCases(getSandbox));
  describe('network', () => defineNetworkCases(getSandbox));
}
