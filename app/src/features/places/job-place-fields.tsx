import type { JobInput } from '@portal/domain/jobs';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { createStringsHook } from '@/i18n';
import { usePickerRef } from '@/platform/form-scroll-view';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import { Row } from '@/ui/layout';
import { PinPreview, STREET_RADIUS_KM } from './pin-preview';
import { PinSheet } from './pin-sheet';
import { PlaceFields } from './place-fields';
import { useJobPin } from './use-job-pin';

const useStrings = createStringsHook('jobPlaceFields', {
  address: 'Street address',
  pin: 'Map pin',
  movePin: 'Move pin',
  placePin: 'Place pin',
  resetPin: 'Reset pin',
  exactHint: 'Seekers will see the spot that you chose.',
  approximateHint: 'The pin is at the centre of {{place}}. Move it to show the exact spot.',
  noMatchHint: 'We do not know this place. Place the pin yourself.',
});

function PinField({ form }: { form: UseFormReturn<JobInput> }): ReactNode {
  const t = useStrings();
  const {
    field: { ref },
    fieldState,
  } = useController({ control: form.control, name: 'lat' });
  const pickerRef = usePickerRef(ref);
  const { locality, placedPin, setPlacedPin } = useJobPin(form);
  const [state, workMode] = useWatch({ control: form.control, name: ['state', 'workMode'] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pin = placedPin ?? locality;

  function getHint(): string | undefined {
    if (placedPin) return t('exactHint');
    if (locality) return t('approximateHint', { place: locality.label });
    return locality === null && form.getValues('city') ? t('noMatchHint') : undefined;
  }

  if (workMode === 'remote') return null;
  return (
    <Field label={t('pin')} hint={getHint()} error={fieldState.error?.message}>
      {pin && <PinPreview pin={pin} isApproximate={!placedPin} />}
      <Row wrap>
        <Chip
          ref={pickerRef}
          label={t(pin ? 'movePin' : 'placePin')}
          icon={MapPin}
          onPress={() => setIsSheetOpen(true)}
        />
        {placedPin && locality && <Chip label={t('resetPin')} onPress={() => setPlacedPin(null)} />}
      </Row>
      {isSheetOpen && (
        <PinSheet
          initialArea={placedPin ? { ...placedPin, radiusKm: STREET_RADIUS_KM } : locality}
          state={state}
          onConfirm={setPlacedPin}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

export function JobPlaceFields({ form }: { form: UseFormReturn<JobInput> }): ReactNode {
  const t = useStrings();
  return (
    <>
      <PlaceFields form={form} />
      <TextField
        control={form.control}
        name="address"
        label={t('address')}
        isOptional
        autoComplete="street-address"
      />
      <PinField form={form} />
    </>
  );
}
