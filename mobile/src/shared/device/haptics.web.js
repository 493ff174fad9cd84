// A browser can only buzz, which is no light tap.
export const pressHaptic = () => {};
export const successHaptic = () => {};
