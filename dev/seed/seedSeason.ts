import type { AppRuntime } from '../../src/core/runtime';

export async function seedSeason(_runtime: AppRuntime): Promise<void> {}
