/** The socket's close code for a session that is not, or no longer, live. */
export const SESSION_ENDED = 4401;
/** The close code for a member's oldest socket, when they open one too many. */
export const SOCKET_REPLACED = 4409;
