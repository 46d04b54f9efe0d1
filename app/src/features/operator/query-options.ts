/** The console shows other people's data, which must not be stored on the operator's device. */
export const NOT_CACHED = { gcTime: 0 };
