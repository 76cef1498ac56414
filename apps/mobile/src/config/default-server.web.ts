export const DEFAULT_SERVER: string | undefined = window.location.origin;
/** A page talks only to the server that sent it. */
export const CAN_CHANGE_SERVER: boolean = false;
