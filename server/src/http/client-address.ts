import { isIPv6 } from "node:net";

import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** Returns the client's IP address. A dual-stack socket reports an IPv4 client in IPv6 form, which this undoes. */
export function getClientAddress({ ip = "" }: Request): string {
  return isIPv6(ip) ? ipaddr.process(ip).toString() : ip;
}

/** Identifies a client for a rate limit. An IPv6 client can use any address of its /64 network, so those share a key. */
export function getAddressKey(request: Request): string {
  const address = getClientAddress(request);
  return isIPv6(address) ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString() : address;
}
