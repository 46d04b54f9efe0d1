import { FILTER_NAMES, getClearingChanges, type SearchFilter } from '@portal/domain/search';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { createStringsHook } from '@/i18n';
import { ChoiceField } from '@/ui/form/choice-field';
import { CenterPickerSheet, RADII_KM } from './center-picker-sheet';
import { ClearablePickerField } from './clearable-picker-field';

const useStrings = createStringsHook('distanceFields', {
  title: 'Jobs near',
  ownPosition: 'Where you are',
  radius: '{{radiusKm}} km',
});

/** The center and the radius of "within N km". */
export function DistanceFields({ form }: { form: UseFormReturn<SearchFilter> }): ReactNode {
  const t = useStrings();
  const [nearLat, nearLabel] = useWatch({ control: form.control, name: ['nearLat', 'nearLabel'] });
  const hasCenter = nearLat !== undefined;
  const applyChanges = (changes: SearchFilter): void =>
    form.reset({ ...form.getValues(), ...changes });
  return (
    <>
      <ClearablePickerField
        label={t('title')}
        value={hasCenter ? nearLabel || t('ownPosition') : undefined}
        onClear={() => applyChanges(getClearingChanges(['near']))}
        renderPicker={(closePicker) => (
          <CenterPickerSheet onChange={applyChanges} onClose={closePicker} />
        )}
      />
      {hasCenter && (
        <ChoiceField
          control={form.control}
          name="radiusKm"
          label={FILTER_NAMES.getLabel('near')}
          options={RADII_KM.map((value) => ({ value, label: t('radius', { radiusKm: value }) }))}
        />
      )}
    </>
  );
}
