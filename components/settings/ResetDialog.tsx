import { type ReactElement, useState } from 'react';
import { TextInput } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { useControlStyle } from '@/components/ui/FieldRow';
import { resetProgress } from '@/stores/settings';
import { showToast } from '@/stores/toast';
import { isResetWord, RESET_WORD } from '@/study/settings';

const INSTRUCTION = `Type ${RESET_WORD} to confirm`;

export function ResetDialog({ onClose }: { onClose: () => void }): ReactElement {
  const control = useControlStyle();
  const [typed, setTyped] = useState('');
  const [wasRefused, setRefused] = useState(false);
  const confirm = (): void => {
    if (!isResetWord(typed)) return setRefused(true);
    void resetProgress();
    showToast({ title: 'Progress reset', message: 'Every question is new again.' });
    onClose();
  };
  return (
    <Dialog
      isDestructive
      icon="warning"
      title="Reset all progress?"
      message={`This deletes your reviews, card states, exams and streak for good. Your settings stay. ${INSTRUCTION}.`}
      confirmLabel="Reset"
      onConfirm={confirm}
      onCancel={onClose}
    >
      <TextInput
        aria-label={INSTRUCTION}
        autoCapitalize="characters"
        autoCorrect={false}
        allowFontScaling={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
        style={control}
      />
      {wasRefused && !isResetWord(typed) && (
        <FieldError
          color="nightDanger"
          message={`That isn’t the word ${RESET_WORD}, so nothing was deleted.`}
        />
      )}
    </Dialog>
  );
}
