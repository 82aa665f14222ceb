import { MAX_NOTE_LENGTH } from '@belfry/core/model/limits';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useServices } from '../services/scopes';
import { TextField } from './TextField';

const AUTOSAVE_DELAY_MS = 1000;

interface NoteFieldProps {
  /** For screen readers; a section title names the field. */
  label: string;
  placeholder: string;
  value: string;
  onSave: (note: string) => void;
}

/** Saves after a pause in typing, and when the student leaves the field, the screen or the app. */
export function NoteField({ label, placeholder, value, onSave }: NoteFieldProps): ReactNode {
  const { appState } = useServices();
  const [draft, setDraft] = useState<string | null>(null);

  function saveDraft(): void {
    if (draft !== null && draft !== value) onSave(draft);
    setDraft(null);
  }
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(() => saveLatestDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => appState.subscribe(() => saveLatestDraft()), [appState]);
  useEffect(() => () => saveLatestDraft(), []);

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={placeholder}
      multiline
      maxLength={MAX_NOTE_LENGTH}
      value={draft ?? value}
      onChangeText={setDraft}
      onBlur={saveDraft}
    />
  );
}
