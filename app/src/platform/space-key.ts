/** Returns the function that stops watching. Phones handle Space themselves. */
export const watchSpaceKey: () => () => void = () => () => undefined;
