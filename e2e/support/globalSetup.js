import { startAppServer } from './appServer.js';

export default async function setUpAppServer() {
  globalThis.stopAppServer = await startAppServer();
}
