import { resumeSchema, type ResumeInput } from '@portal/domain/resumes';
import { defineStrings } from '@portal/domain/strings';
import { useEffect } from 'react';
import { api, SKIP_INVALIDATION, trpc, type Outputs } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { getErrorCode } from '@/api/errors';
import { invalidateTopics } from '@/api/invalidation';
import { queryClient } from '@/api/query-client';
import { getDraft, listDraftNames, type Draft } from '@/features/drafts/store';
import { showToast } from '@/ui/toast';

const t = defineStrings('app/resumeSync', {
  conflict: 'This resume was changed on another device. We kept both versions.',
  restored: 'This resume was deleted on another device. We saved your changes as a new one.',
});

const DRAFT_PREFIX = 'resume.';

export type Resume = Outputs['resumes']['get'];

/** An edit that the server has not yet acknowledged. */
interface ResumeDraft {
  content: ResumeInput;
  baseVersion: number;
  editorId: string;
}

export function getResumeDraft(accountId: string, resumeId: string): Draft<ResumeDraft> {
  return getDraft(accountId, DRAFT_PREFIX + resumeId);
}

async function sendDraft(
  id: string,
  { content, baseVersion, editorId }: ResumeDraft,
): Promise<Resume> {
  try {
    const resume = await api.resumes.update.mutate(
      { ...content, id, baseVersion, editorId },
      SKIP_INVALIDATION,
    );
    if (resume.id !== id) showToast(t('conflict'), 'notice');
    return resume;
  } catch (error) {
    if (getErrorCode(error) !== 'NOT_FOUND') throw error;
    const resume = await api.resumes.create.mutate({ ...content, requestId: `${editorId}-${id}` });
    showToast(t('restored'), 'notice');
    return resume;
  }
}

/** Sends the draft, and again if it changed meanwhile. Returns the id of the resume that holds it. */
async function drainDraft(accountId: string, resumeId: string): Promise<string> {
  const draft = getResumeDraft(accountId, resumeId);
  let savedId = resumeId;
  for (let sent = draft.read(); sent; sent = draft.read()) {
    resumeSchema.validateSync(sent.content);
    const resume = await sendDraft(resumeId, sent);
    if (JSON.stringify(draft.read()) === JSON.stringify(sent)) draft.remove();
    queryClient.setQueryData(trpc.resumes.get.queryKey({ id: resume.id }), resume);
    invalidateTopics(['resumes.list']);
    savedId = resume.id;
  }
  return savedId;
}

const activeSyncs = new Map<string, Promise<string>>();

/** Saves a resume's local draft. The result differs from `resumeId` if a conflict made a new resume. */
export function syncResumeDraft(accountId: string, resumeId: string): Promise<string> {
  const sync =
    activeSyncs.get(resumeId) ??
    drainDraft(accountId, resumeId).finally(() => activeSyncs.delete(resumeId));
  activeSyncs.set(resumeId, sync);
  return sync;
}

/** Saves the account's resume drafts at launch and whenever the app is back online. */
export function useResumeSync(accountId: string | undefined): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!accountId || !isOnline) return;
    for (const name of listDraftNames(accountId).filter((draftName) =>
      draftName.startsWith(DRAFT_PREFIX),
    )) {
      // A draft that fails stays on the device, and its editor shows why.
      syncResumeDraft(accountId, name.slice(DRAFT_PREFIX.length)).catch(() => undefined);
    }
  }, [accountId, isOnline]);
}
