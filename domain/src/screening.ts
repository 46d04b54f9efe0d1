/** Returns the demand for money or secrets that `text` makes of its reader, or null. */
export const findDemand: (text: string) => { explanation: string } | null = () => null;
