/** From the WebSocket close code registry. Clients reconnect after either. */
export const CLOSE_CODES = { policyViolation: 1008, serviceRestart: 1012 };
