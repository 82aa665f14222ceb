import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../services/device';
import { useServices } from '../../services/scopes';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/useAsyncAction';

interface CalendarFileFieldProps {
  file: PickedFile | null;
  error: string | undefined;
  onChange: (file: PickedFile) => void;
}

export function CalendarFileField({ file, error, onChange }: CalendarFileFieldProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const pickFile = useAsyncAction(async () => {
    const pickedFile = await files.pickFile();
    if (pickedFile !== null) onChange(pickedFile);
  });
  return (
    <>
      <RowGroup>
        <ListRow
          title={file?.name ?? t('university.unlisted.chooseFile')}
          leading={<IconTile icon={file ? 'document-text-outline' : 'folder-open-outline'} />}
          onPress={pickFile.run}
        />
      </RowGroup>
      <Text aria-live="polite" variant="secondary" color={error ? 'danger' : 'textSecondary'}>
        {error ?? t('university.unlisted.hints.file')}
      </Text>
    </>
  );
}
