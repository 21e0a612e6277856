import { isIPv6 } from "node:net";

import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** Identifies a client for a rate limit. An IPv6 client can use any address of its /64 network, so those share a key. */
export function getAddressKey({ ip = "" }: Request): string {
  if (!isIPv6(ip)) return ip;
  const address = ipaddr.process(ip);
  return (
    address.kind() === "ipv6" ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`) : address
  ).toString();
}
