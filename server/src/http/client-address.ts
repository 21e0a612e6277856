import { isIPv6 } from "node:net";

import ipaddr from "ipaddr.js";

/** Express's request, or an address that was resolved through the trusted proxies in the same way. */
export interface Client {
  ip?: string;
}

/** Returns the client's IP address. A dual-stack socket reports an IPv4 client in IPv6 form, which this undoes. */
export function getClientAddress({ ip = "" }: Client): string {
  return isIPv6(ip) ? ipaddr.process(ip).toString() : ip;
}

/** Identifies a client for a rate limit. An IPv6 client can use any address of its /64 network, so those share a key. */
export function getAddressKey(client: Client): string {
  const address = getClientAddress(client);
  return isIPv6(address) ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString() : address;
}
