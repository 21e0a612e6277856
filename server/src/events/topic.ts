/** Selects the sockets that receive an event: subscribers of a number or a business, or one user's sockets. */
export type Topic = `number:${string}` | `business:${string}` | `user:${string}`;
