// Browsers scroll to the focused control by themselves.
import type { RefCallBack } from 'react-hook-form';

export { ScrollView as FormScrollView } from 'react-native';

export function usePickerRef(fieldRef: RefCallBack): RefCallBack {
  return fieldRef;
}
