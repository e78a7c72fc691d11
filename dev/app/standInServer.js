import appAddress from './appAddress';
import { portsOfAppOn } from '../ports';

const [appHost, appPort] = appAddress.split(':');

// Everything listens on IPv4, and "localhost" is tried as IPv6 first.
export const host = appHost === 'localhost' ? '127.0.0.1' : appHost;
export const ports = portsOfAppOn(Number(appPort));

export const ask = async (command, input = {}) => {
  const response = await fetch(`http://${host}:${ports.standIns}/${command}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer);
  return answer;
};
