/** Kept apart from `devices.js`, so that Jest's setup file does not load the app's services. */
export const openDevices = [];

export async function closeOpenDevices() {
  await Promise.all(openDevices.splice(0).map((device) => device.close()));
}
