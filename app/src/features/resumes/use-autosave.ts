import { getResumeContent, resumeSchema, type ResumeInput } from '@portal/domain/resumes';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useIsOnline } from '@/api/connectivity';
import { getFieldErrors } from '@/api/errors';
import { createRandomId } from '@/platform/random-id';
import { showFieldErrors, useSchemaForm } from '@/ui/form/use-schema-form';
import { getResumeDraft, syncResumeDraft, type Resume } from './draft-sync';

const AUTOSAVE_DELAY_MS = 1_000;

export type SaveStatus = 'saved' | 'saving' | 'offline' | 'invalid' | 'failed';

interface Autosave {
  form: UseFormReturn<ResumeInput>;
  status: SaveStatus;
  /** Saves without waiting for the delay. Returns false if the edit was refused or not delivered. */
  saveNow: () => Promise<boolean>;
}

/** A resume form that writes each change to a local draft and sends it after a pause. */
export function useAutosave(resume: Resume): Autosave {
  const { id, seekerId } = resume;
  const isOnline = useIsOnline();
  const [draft] = useState(() => getResumeDraft(seekerId, id));
  const [initial] = useState(
    () =>
      draft.read() ?? {
        content: getResumeContent(resume),
        baseVersion: resume.version,
        editorId: createRandomId(),
      },
  );
  const [status, setStatus] = useState<SaveStatus>(() => (draft.read() ? 'saving' : 'saved'));
  const baseVersion = useRef(initial.baseVersion);
  const form = useSchemaForm(resumeSchema, initial.content);

  async function saveNow(): Promise<boolean> {
    if (!(await form.trigger())) {
      setStatus('invalid');
      return false;
    }
    if (!isOnline) return true;
    try {
      const savedId = await syncResumeDraft(seekerId, id);
      setStatus('saved');
      if (savedId !== id) router.setParams({ id: savedId });
      return true;
    } catch (error) {
      showFieldErrors(form, getFieldErrors(error));
      setStatus('failed');
      return false;
    }
  }
  const saveDraft = useEffectEvent(() => void saveNow());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let lastContent = JSON.stringify(form.getValues());
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        const isEdit = name !== undefined && JSON.stringify(values) !== lastContent;
        lastContent = JSON.stringify(values);
        if (!isEdit) return;
        draft.write({
          content: values,
          baseVersion: baseVersion.current,
          editorId: initial.editorId,
        });
        setStatus('saving');
        clearTimeout(timer);
        timer = setTimeout(() => saveDraft(), AUTOSAVE_DELAY_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      // If this last save fails, the draft stays for `useResumeSync`.
      syncResumeDraft(seekerId, id).catch(() => undefined);
    };
  }, [form, draft, initial, seekerId, id]);

  // The status decides, not the draft: `useResumeSync` may have sent and removed that already.
  const savePendingEdit = useEffectEvent(() => {
    if (status !== 'saved') void saveNow();
  });
  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(() => savePendingEdit());
    return () => clearTimeout(timer);
  }, [isOnline]);

  // Adopts a version that another editor saved, unless this one has an unsaved edit.
  useEffect(() => {
    if (
      resume.version > baseVersion.current &&
      resume.editorId !== initial.editorId &&
      !draft.read()
    ) {
      baseVersion.current = resume.version;
      form.reset(getResumeContent(resume));
    }
  }, [resume, form, draft, initial]);

  return {
    form,
    saveNow,
    status: !isOnline && (status === 'saving' || status === 'failed') ? 'offline' : status,
  };
}
