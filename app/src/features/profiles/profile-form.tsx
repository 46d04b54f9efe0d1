import { profileSchema, type ProfileInput } from '@portal/domain/profiles';
import { useEffect, type ReactNode } from 'react';
import { api, type Outputs } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { ChoiceField } from '@/ui/form/choice-field';
import { SubmitButton } from '@/ui/form/submit';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Card } from '@/ui/layout';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
import { RestoredDraftBanner } from '@/features/drafts/restored-draft-banner';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { AboutFields, WorkFields } from './profile-fields';

const useStrings = createStringsHook('profileForm', {
  about: 'About you',
  work: 'Your work',
  openToWork: 'Open to work',
  openToWorkHint: 'If yes, employers can find your default resume, without your contact details.',
  yes: 'Yes, let employers find me',
  no: 'Not now',
  submit: 'Save profile',
});

export type Profile = Outputs['profiles']['mine'];

interface ProfileFormProps {
  profile?: Partial<ProfileInput>;
  focusedField?: keyof ProfileInput;
  onSaved: (profile: Profile) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ProfileForm({
  profile = {},
  focusedField,
  onSaved,
  children,
}: ProfileFormProps): ReactNode {
  const t = useStrings();
  const { form, isRestored, discardDraft } = useDraftForm('profile', profileSchema, profile);
  const { control, setFocus } = form;
  const submitForm = createSubmitHandler(form, async (values) => {
    onSaved(await api.profiles.save.mutate(values));
    discardDraft();
  });

  useEffect(() => {
    if (focusedField) setFocus(focusedField);
  }, [focusedField, setFocus]);

  return (
    <>
      <ScreenBody>
        {isRestored && <RestoredDraftBanner onDiscard={discardDraft} />}
        {children}
        <Card title={t('about')}>
          <AboutFields form={form} />
        </Card>
        <Card title={t('work')}>
          <WorkFields form={form} />
          <ChoiceField
            control={control}
            name="openToWork"
            label={t('openToWork')}
            hint={t('openToWorkHint')}
            options={[
              { value: true, label: t('yes') },
              { value: false, label: t('no') },
            ]}
          />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton form={form} label={t('submit')} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}
