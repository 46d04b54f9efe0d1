import { parseChecklist } from '@portal/domain/prep';
import type { Demo } from '../demo';

const TICKED_COUNTS_BY_ARTICLE_ID = { 1: 5, 2: 2 };

export default async function tickChecklists({ seekers: [seeker] }: Demo): Promise<void> {
  if (!seeker) return;
  for (const [id, tickedCount] of Object.entries(TICKED_COUNTS_BY_ARTICLE_ID)) {
    const { checklist } = await seeker.api.prep.get({ id });
    const tickedItems = parseChecklist(checklist).slice(0, tickedCount);
    await seeker.api.prep.setTicks({ id, tickedItems });
  }
}
