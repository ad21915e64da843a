/** On a phone the app's code is installed already. */
export const keepAppOffline = () => {};
