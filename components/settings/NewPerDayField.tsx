import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { FieldRow, useControlStyle } from '@/components/ui/FieldRow';
import { useTheme } from '@/hooks/useTheme';
import { changeSettings } from '@/stores/settings';
import { NEW_PER_DAY, parseWholeNumber } from '@/study/settings';

const LABEL = 'New cards per day';

export function NewPerDayField({ value }: { value: number }): ReactElement {
  const control = useControlStyle();
  const { isLargeText } = useTheme();
  const [typed, setTyped] = useState(String(value));
  const [valueBefore, setValueBefore] = useState(value);
  const [problem, setProblem] = useState<string | null>(null);

  const change = (text: string): void => {
    const refusal = changeSettings({ newPerDay: parseWholeNumber(text) });
    // Typing 75 passes through 7, which must not be what stays.
    if (refusal) changeSettings({ newPerDay: valueBefore });
    setTyped(text);
    setProblem(refusal);
  };
  return (
    <>
      <FieldRow
        icon="add-circle-outline"
        label={LABEL}
        hint={`${NEW_PER_DAY.least} to ${NEW_PER_DAY.most}`}
      >
        <TextInput
          aria-label={LABEL}
          inputMode="numeric"
          returnKeyType="done"

          allowFontScaling={false}
          value={typed}
          onFocus={() => setValueBefore(value)}
          onChangeText={change}
          style={[control, !isLargeText && styles.narrow]}
        />
      </FieldRow>
      {problem && <FieldError message={`${problem} It is still ${value}.`} />}
    </>
  );
}

const styles = StyleSheet.create({
  narrow: { width: 72, textAlign: 'center' },
});
