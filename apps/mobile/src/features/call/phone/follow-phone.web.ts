/** A browser keeps a page with a call running, and routes its sound, by itself. */
export const followPhone = () => () => undefined;
