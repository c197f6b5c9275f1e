import type { ReactElement } from 'react';

import { FieldRow, useControlStyle } from './FieldRow';
import { type PickerProps, ValuePicker } from './ValuePicker';

/** Android's picker has no width of its own, so it takes a line below the label. */
export function PickerRow<Value extends string | number>(props: PickerProps<Value>): ReactElement {
  const control = useControlStyle();
  return (
    <>
      <FieldRow {...props} />
      <ValuePicker {...props} style={control} />
    </>
  );
}
