import { getPoint, isInsideArea, type Point } from '@portal/domain/geo';
import type { JobInput } from '@portal/domain/jobs';
import type { Place } from '@portal/domain/places';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { trpc } from '@/api/client';
import { useDebouncedValue } from '@/ui/use-debounced-value';

interface JobPin {
  /** The place that the address names: null for no match, undefined until it is known. */
  locality: Place | null | undefined;
  /** The employer's own pin. Without one, the server stores the centre of `locality`. */
  placedPin: Point | null;
  setPlacedPin: (pin: Point | null) => void;
}

/** Calls `onChange` when `value` changes from one defined value to another. */
function useChangeEffect(value: string | null | undefined, onChange: () => void): void {
  const previousValueRef = useRef(value);
  const reportChange = useEffectEvent(onChange);
  useEffect(() => {
    if (value === undefined) return;
    if (previousValueRef.current !== undefined && previousValueRef.current !== value)
      reportChange();
    previousValueRef.current = value;
  }, [value]);
}

/** Looks up the form's address, and removes a pin that the job has moved away from. */
export function useJobPin(form: UseFormReturn<JobInput>): JobPin {
  const [state, city, typedAddress, lat, lng, isPinApproximate] = useWatch({
    control: form.control,
    name: ['state', 'city', 'address', 'lat', 'lng', 'isPinApproximate'],
  });
  const address = useDebouncedValue(typedAddress);
  const { data: locality } = useQuery(
    trpc.places.locate.queryOptions(
      state ? { state, city: city ?? '', address: address ?? '' } : skipToken,
      { placeholderData: keepPreviousData, gcTime: 0 },
    ),
  );
  const placedPin = isPinApproximate ? null : getPoint({ lat, lng });

  function setPlacedPin(pin: Point | null): void {
    form.setValue('lat', pin?.lat ?? null);
    form.setValue('lng', pin?.lng ?? null);
    form.setValue('isPinApproximate', false);
    form.clearErrors('lat');
  }

  const removePin = useEffectEvent(() => setPlacedPin(null));
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => (name === 'state' || name === 'city') && removePin(),
      }),
    [form],
  );

  useChangeEffect(locality && locality.label, () => {
    form.clearErrors('lat');
    const isAddressEdited = form.getValues('address') !== form.formState.defaultValues?.address;
    if (isAddressEdited && placedPin && locality && !isInsideArea(placedPin, locality))
      setPlacedPin(null);
  });

  return { locality, placedPin, setPlacedPin };
}
