import { networkInterfaces } from 'node:os';

const WILDCARD_ADDRESSES = ['0.0.0.0', '::'];

// Returns the host by which a phone reaches a listener bound to `host`.
export function getPublicHost(host, interfaces = networkInterfaces()) {
  if (!WILDCARD_ADDRESSES.includes(host)) {
    return host;
  }
  const lanInterface = Object.values(interfaces)
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new Error(`No network interface has a LAN address for host ${host}.`);
  }
  return lanInterface.address;
}
