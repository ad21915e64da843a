/** A closed tab runs nothing. */
export const sendWhileClosed = () => {};
