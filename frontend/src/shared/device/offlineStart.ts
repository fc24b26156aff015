/** A phone app starts without a network as it is. */
export function prepareOfflineStart(): void {}
