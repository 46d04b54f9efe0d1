import { STATES, type StateCode } from '@portal/domain/states';
import { useState, type ReactNode } from 'react';
import { useController, type Path, type UseFormReturn } from 'react-hook-form';
import { createStringsHook } from '@/i18n';
import { usePickerRef } from '@/platform/form-scroll-view';
import { Field, FieldRow } from '@/ui/form/field';
import { PickerButton } from '@/ui/form/picker-button';
import { OptionSheet } from '@/ui/option-sheet';
import { PlacePickerSheet } from './place-picker-sheet';

const useStrings = createStringsHook('placeFields', { state: 'State', city: 'City or town' });

/** The `state` and `city` fields of a profile, a company or a job. */
export function PlaceFields<Values extends { state?: StateCode | null; city?: string }>({
  form: { control },
}: {
  form: UseFormReturn<Values>;
}): ReactNode {
  const t = useStrings();
  const {
    field: { ref: stateRef, value: stateValue, onChange: setState },
    fieldState: { error: stateError },
  } = useController({ control, name: 'state' as Path<Values> });
  const {
    field: { ref: cityRef, value: city, onChange: setCity },
    fieldState: { error: cityError },
  } = useController({ control, name: 'city' as Path<Values> });
  const statePickerRef = usePickerRef(stateRef);
  const cityPickerRef = usePickerRef(cityRef);
  const [openSheet, setOpenSheet] = useState<'state' | 'city' | null>(null);
  const state = stateValue as Values['state'];

  function selectState(newState: StateCode | undefined): void {
    if (!newState || newState === state) return;
    if (state) setCity('');
    setState(newState);
  }

  return (
    <>
      <FieldRow>
        <Field label={t('state')} error={stateError?.message}>
          <PickerButton
            ref={statePickerRef}
            label={t('state')}
            value={state && STATES.getLabel(state)}
            hasError={stateError !== undefined}
            onPress={() => setOpenSheet('state')}
          />
        </Field>
        <Field label={t('city')} error={cityError?.message}>
          <PickerButton
            ref={cityPickerRef}
            label={t('city')}
            value={city}
            hasError={cityError !== undefined}
            onPress={() => setOpenSheet('city')}
          />
        </Field>
      </FieldRow>
      {openSheet === 'state' && (
        <OptionSheet
          title={t('state')}
          options={STATES.getOptions()}
          values={state ? [state] : []}
          onChange={([newState]) => selectState(newState)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'city' && (
        <PlacePickerSheet
          title={t('city')}
          state={state}
          onSelect={(place) => {
            selectState(place.state);
            if (place.kind !== 'state' && place.name !== city) setCity(place.name);
          }}
          onSelectText={setCity}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
