import { type ReactElement, useState } from 'react';

import { AppText } from './AppText';
import { FieldRow } from './FieldRow';
import { Touchable } from './Touchable';
import { type PickerProps, ValuePicker } from './ValuePicker';

/** The picker is a tall wheel on iOS, so the row opens and closes it. */
export function PickerRow<Value extends string | number>(props: PickerProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = props.items.find(({ value }) => value === props.value)?.label;
  return (
    <>
      <Touchable label={`${props.label}, ${chosen}`} onPress={() => setOpen(!isOpen)}>
        <FieldRow {...props}>
          <AppText variant="rowTitle" color="main">
            {chosen}
          </AppText>
        </FieldRow>
      </Touchable>
      {isOpen && <ValuePicker {...props} />}
    </>
  );
}
