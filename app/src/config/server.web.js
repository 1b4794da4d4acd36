// The web build is served by the club's server.
export const serverAddress = location.origin;
