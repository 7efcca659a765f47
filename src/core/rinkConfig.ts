import rinkJson from '../../config/rink.json';
import { parseOrThrow } from '../models/parseOrThrow';
import { type RinkConfig, rinkConfigSchema } from '../models/RinkConfig';

export function loadRinkConfig(): RinkConfig {
  return parseOrThrow(rinkConfigSchema, rinkJson, 'config/rink.json');
}
