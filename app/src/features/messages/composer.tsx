import { RADII } from '@portal/domain/design-tokens';
import {
  messageSchema,
  SEND_REFUSALS,
  type SendRefusal,
  type ThreadKey,
} from '@portal/domain/messages';
import { useMutation } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { api, trpc } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { createStringsHook } from '@/i18n';
import { getChatInputProps } from '@/platform/chat-input';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { FormError } from '@/ui/form/submit';
import { TextInput } from '@/ui/form/text-input';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { addMessageToCache, type Thread } from './use-thread';

const useStrings = createStringsHook('composer', {
  message: 'Your message',
  send: 'Send',
  unblock: 'Unblock',
});

interface ComposerProps {
  thread: Thread;
  threadKey: ThreadKey;
}

/** The name is the same before and after the first message, and for every route to the thread. */
export function getDraftName({ companyId, seekerId, applicationId }: Thread): string {
  return `message.${companyId}.${seekerId}.${applicationId ?? 'outreach'}`;
}

function MessageForm({ thread, threadKey }: ComposerProps): ReactNode {
  const t = useStrings();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { form, requestId, discardDraft } = useDraftForm(getDraftName(thread), messageSchema, {
    body: '',
  });
  const {
    field: { value, onChange },
    fieldState: { error },
    formState: { isSubmitting },
  } = useController({ control: form.control, name: 'body' });
  const canSend = isOnline && !isSubmitting && value.trim() !== '';

  const submitForm = createSubmitHandler(form, async ({ body }) => {
    addMessageToCache(threadKey, await api.messages.send.mutate({ ...threadKey, body, requestId }));
    // The input stays editable during the request, so text typed meanwhile starts the next draft.
    const currentText = form.getValues('body');
    const unsentText = currentText.startsWith(value)
      ? currentText.slice(value.length)
      : currentText;
    discardDraft();
    if (unsentText !== '') form.setValue('body', unsentText);
  });
  const platformProps = getChatInputProps(() => canSend && submitForm());

  return (
    <>
      <FormError form={form} />
      {error?.message ? <Banner tone="danger" message={error.message} /> : null}
      <Row align="flex-end">
        <TextInput
          {...platformProps}
          label={t('message')}
          placeholder={t('message')}
          multiline
          value={value}
          hasError={error !== undefined}
          onChangeText={onChange}
          style={[styles.input, platformProps.style]}
        />
        <Touchable
          aria-label={t('send')}
          disabled={!canSend}
          onPress={submitForm}
          style={[styles.sendButton, { backgroundColor: colors.primary }]}
        >
          {isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon source={SendHorizontal} color="onPrimary" />
          )}
        </Touchable>
      </Row>
    </>
  );
}

function RefusalNotice({
  refusal,
  conversationId,
}: {
  refusal: SendRefusal;
  conversationId: string | null;
}): ReactNode {
  const t = useStrings();
  const setBlocked = useMutation(trpc.messages.setBlocked.mutationOptions());
  return (
    <>
      <Banner message={SEND_REFUSALS.getLabel(refusal)} />
      {refusal === 'blockedByViewer' && conversationId !== null && (
        <ButtonRow>
          <Button
            label={t('unblock')}
            variant="secondary"
            requiresNetwork
            isLoading={setBlocked.isPending}
            onPress={() => setBlocked.mutate({ conversationId, isBlocked: false })}
          />
        </ButtonRow>
      )}
    </>
  );
}

/** The message input, or the reason why the viewer cannot write. Key it by `getDraftName`. */
export function Composer({ thread, threadKey }: ComposerProps): ReactNode {
  return (
    <Stack gap={8} padding={12} style={{ backgroundColor: useColors().surface }}>
      {thread.sendRefusal ? (
        <RefusalNotice refusal={thread.sendRefusal} conversationId={thread.conversationId} />
      ) : (
        <MessageForm thread={thread} threadKey={threadKey} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 48, maxHeight: 144, paddingVertical: 11 },
  sendButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
