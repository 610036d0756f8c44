import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

let backendImport;

/**
 * Gives tests the real server. Its modules are loaded once per worker process and outside Jest's
 * sandbox, in which React Native's mocks replace globals such as `fetch`.
 */
export default class AppEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.importBackend = () => (backendImport ??= tsImport('./backend.mts', import.meta.url));
    this.global.setTimeout = (...values) => this.#recordTimer(setTimeout(...values));
    this.global.setInterval = (...values) => this.#recordTimer(setInterval(...values));
  }

  // The timers of toasts, charts and throttled writes outlive the last test and would delay the worker's exit.
  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }

  #recordTimer(timer) {
    this.#timers.push(timer);
    return timer;
  }
}
