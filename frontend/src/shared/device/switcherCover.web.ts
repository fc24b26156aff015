/** A page has no say in the pictures that a browser takes of its tabs. */
export async function setSwitcherCover(_isCovered: boolean): Promise<void> {}
