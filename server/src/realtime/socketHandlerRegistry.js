/** Client events by name. A handler takes `(context, user, payload)` and returns the acknowledgement. */
export const SOCKET_HANDLERS = {};
