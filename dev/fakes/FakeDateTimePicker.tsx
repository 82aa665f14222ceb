import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '../../src/services/device';
import { Button } from '../../src/ui/Button';
import { Sheet } from '../../src/ui/Sheet';
import { TextField } from '../../src/ui/TextField';

/** A text field in the format of its label, in place of the system picker. */
export function FakeDateTimePicker({
  mode,
  title,
  wallTimeMs,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const initialValue = new Date(wallTimeMs).toISOString();
  const [parts, setParts] = useState({
    date: initialValue.slice(0, 10),
    time: initialValue.slice(11, 16),
  });
  const pickedWallTimeMs = Date.parse(`${parts.date}T${parts.time}Z`);
  return (
    <Sheet isVisible title={title} onDismiss={onDismiss}>
      <TextField
        label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:MM'}
        value={parts[mode]}
        onChangeText={(text) => setParts({ ...parts, [mode]: text })}
      />
      <Button
        label={t('common.done')}
        disabled={Number.isNaN(pickedWallTimeMs)}
        onPress={() => onConfirm(pickedWallTimeMs)}
      />
    </Sheet>
  );
}
