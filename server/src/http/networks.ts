import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

function listGroups(ipv6Address: string): string[] {
  const [head = [], tail = []] = ipv6Address
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail];
}

/** An IPv4 address itself. An IPv6 client can use any address of its /64 network, so that prefix. */
export function getClientNetwork(address: string): string {
  if (!isIPv6(address)) return address;
  const mappedIpv4Address = /^::ffff:([\d.]+\.\d+)$/i.exec(address)?.[1];
  if (mappedIpv4Address) return mappedIpv4Address;
  const groups = listGroups(address).slice(0, NETWORK_GROUP_COUNT);
  return `${groups.map((group) => parseInt(group, 16).toString(16)).join(':')}::/64`;
}
