// Runs before the preset replaces these globals with stubs. jest-setup.js restores them.
globalThis.nodeFetchGlobals = { fetch, Headers, Request, Response };
