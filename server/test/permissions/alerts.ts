import { SEEKERS } from '../support/callers';
import { FULL_FILTER } from '../support/search';

export default async function createEntries({ seeker }) {
  const input = { criteria: FULL_FILTER, frequency: 'daily' };
  const { id } = await seeker.api.alerts.save.mutate(input);
  return {
    'alerts.list': { allow: SEEKERS },
    'alerts.save': { allow: SEEKERS, input },
    'alerts.delete': { allow: ['seeker'], input: { id } },
    'alerts.forYou': { allow: SEEKERS },
  };
}
