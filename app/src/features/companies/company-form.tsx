import { companySchema, INDUSTRIES, SIZE_BANDS } from '@portal/domain/companies';
import { getUploadPath } from '@portal/domain/files';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api, type Outputs } from '@/api/client';
import { RestoredDraftBanner } from '@/features/drafts/restored-draft-banner';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { PlaceFields } from '@/features/places/place-fields';
import { createStringsHook } from '@/i18n';
import { pickImage } from '@/platform/file-picker';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { ChoiceField } from '@/ui/form/choice-field';
import { SelectField } from '@/ui/form/select-field';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Card, Row, Stack } from '@/ui/layout';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
import { UploadButton, type StoredFile } from '@/ui/upload';

const useStrings = createStringsHook('companyForm', {
  about: 'About the company',
  name: 'Company name',
  badgeHint: 'If you change this, you lose your badge until we verify you again.',
  addLogo: 'Add logo',
  replaceLogo: 'Replace logo',
  removeLogo: 'Remove logo',
  industry: 'Industry',
  sizeBand: 'Size',
  website: 'Website',
  location: 'Where you are',
  address: 'Street address',
  submit: 'Save company',
});

type Company = Outputs['companies']['save'];

export function CompanyForm({
  company,
  onSaved,
}: {
  company?: Company | null;
  onSaved: (company: Company) => void;
}): ReactNode {
  const t = useStrings();
  const { form, isRestored, discardDraft } = useDraftForm(
    'company',
    companySchema,
    company ?? { name: '' },
  );
  const { control } = form;
  const [name, logoKey] = useWatch({ control, name: ['name', 'logoKey'] });
  const badgeHint = company?.isVerified ? t('badgeHint') : undefined;
  const submitForm = createSubmitHandler(form, async (values) => {
    onSaved(await api.companies.save.mutate(values));
    discardDraft();
  });

  return (
    <>
      <ScreenBody>
        {isRestored && <RestoredDraftBanner onDiscard={discardDraft} />}
        <Card title={t('about')}>
          <TextField
            control={control}
            name="name"
            label={t('name')}
            hint={badgeHint}
            autoComplete="organization"
            autoCapitalize="words"
          />
          <Row gap={12} wrap>
            <Avatar name={name} logoKey={logoKey} size={64} />
            <Stack style={{ flexShrink: 1 }}>
              <UploadButton<StoredFile>
                label={t(logoKey ? 'replaceLogo' : 'addLogo')}
                path={getUploadPath('logo')}
                pickFile={pickImage}
                onUploaded={({ key }) => form.setValue('logoKey', key)}
              />
            </Stack>
            {logoKey ? (
              <IconButton
                label={t('removeLogo')}
                icon={Trash}
                color="textMuted"
                onPress={() => form.setValue('logoKey', null)}
              />
            ) : null}
          </Row>
          <SelectField
            control={control}
            name="industry"
            label={t('industry')}
            options={INDUSTRIES.getOptions()}
          />
          <ChoiceField
            control={control}
            name="sizeBand"
            label={t('sizeBand')}
            options={SIZE_BANDS.getOptions()}
          />
          <TextField
            control={control}
            name="website"
            label={t('website')}
            hint={badgeHint}
            isOptional
            inputMode="url"
            autoComplete="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
        <Card title={t('location')}>
          <PlaceFields form={form} />
          <TextField
            control={control}
            name="address"
            label={t('address')}
            isOptional
            autoComplete="street-address"
          />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton form={form} label={t('submit')} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}
