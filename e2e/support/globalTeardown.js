export default async function tearDownAppServer() {
  await globalThis.stopAppServer();
}
