// Browsers get no pushes; the feed and the socket carry the same notices.
export const startPush = () => () => {};
export const pushStatus = async () => 'unavailable';
export const enablePush = () => pushStatus();
export const usePushTaps = () => {};
export const openEmergencySettings = () => {};
