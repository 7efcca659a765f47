import type { Passing } from '../../src/models/Passing';
import type { PreviewHost } from './previewHost';

async function postJson(host: PreviewHost, path: string, body: unknown): Promise<void> {
  const response = await fetch(`${host.url}rink/${path}`, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  const reply = await response.text();
  if (!response.ok) {
    throw new Error(`POST /rink/${path} replied with status ${response.status}: ${reply}`);
  }
}

export function postPassings(host: PreviewHost, passings: Passing[]): Promise<void> {
  return postJson(host, 'passings', passings);
}

export function setRinkOffline(host: PreviewHost, isOffline: boolean): Promise<void> {
  return postJson(host, 'outage', { isOffline });
}
