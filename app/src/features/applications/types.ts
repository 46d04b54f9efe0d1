import type { Outputs } from '@/api/client';

export type Application = Outputs['applications']['get'];
export type Interview = NonNullable<Application['interview']>;
